import { useStore } from '@nanostores/react';
import { useCallback, useEffect, useState } from 'react';

import { useConversation } from '@/shared/hooks';

/** Opens the timeline on mount and returns its state. */
export function useTimeline() {
  const { timeline } = useConversation();
  const timelineState = useStore(timeline.state);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  const openTimeline = useCallback(() => {
    timeline.open().then(
      () => setHasOpenFailed(false),
      () => setHasOpenFailed(true),
    );
  }, [timeline]);

  useEffect(openTimeline, [openTimeline]);

  return { timelineState, hasOpenFailed, openTimeline };
}
