import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useAppService } from '@/shared/hooks';

/** Whole seconds until `expiresAt`, rounded up so that a countdown starts at its full duration. */
export function useRemainingSeconds(expiresAt: number): number {
  const { clock } = useAppService();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    if (now >= expiresAt) return;
    const nextTickDelayMs = (expiresAt - now) % millisecondsInSecond || millisecondsInSecond;
    return clock.startTimer(
      // A timer that fires early must still change `now`, or no further tick is scheduled.
      () => setNow(Math.max(clock.now(), now + nextTickDelayMs)),
      nextTickDelayMs,
    );
  }, [clock, expiresAt, now]);

  return Math.max(0, Math.ceil((expiresAt - now) / millisecondsInSecond));
}
