import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useConversation } from '@/shared/hooks';

import { describeHistory } from '../utils/describeHistory';

/** Describes what an erase would delete, and recounts whenever the timeline changes. */
export function useHistorySummary(): string {
  const { unpair, timeline } = useConversation();
  const [summary, setSummary] = useState('Every message between you.');

  useEffect(
    () =>
      timeline.state.subscribe(() => {
        // After a failed read the initial summary is still true, without a number.
        unpair.countHistory().then((counts) => setSummary(describeHistory(counts)), noop);
      }),
    [unpair, timeline],
  );

  return summary;
}
