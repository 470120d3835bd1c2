import { useEffect, useState } from 'react';

import { useAnnouncement } from '@/shared/hooks';

const HINT_DURATION_MS = 3000;

/** Holds a hint that is announced to screen readers and clears itself. */
export function useRecordingHint() {
  const [hint, setHint] = useState<string>();
  useAnnouncement(hint);

  useEffect(() => {
    if (hint === undefined) return;
    const timeoutId = setTimeout(() => setHint(undefined), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hint]);

  return { hint, setHint };
}
