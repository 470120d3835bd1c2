import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useConversation } from '@/shared/hooks';

/** Describes what an erase would delete, and recounts whenever the timeline changes. */
export function useHistorySummary(): string {
  const { unpair, timeline } = useConversation();
  const [messageCount, setMessageCount] = useState<number | null>(null);

  useEffect(
    () =>
      timeline.state.subscribe(() => {
        // After a failed read the summary is still true, without a number.
        unpair.countHistory().then((counts) => setMessageCount(counts.messageCount), noop);
      }),
    [unpair, timeline],
  );

  if (messageCount === null) return 'Every message, and the keys that open them.';
  if (messageCount === 0) return 'There are no messages yet, only the keys you share.';
  if (messageCount === 1) return '1 message, and the keys that open it.';
  return `${messageCount.toLocaleString()} messages, and the keys that open them.`;
}
