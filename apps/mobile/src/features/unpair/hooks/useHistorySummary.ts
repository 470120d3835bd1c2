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

  if (messageCount === null) return 'Every message between you.';
  if (messageCount === 0) return 'There are no messages yet.';
  if (messageCount === 1) return 'The one message between you.';
  return `The ${messageCount.toLocaleString()} messages between you.`;
}
