import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { formatDayLabel } from '../utils/dateLabels';
import { useAppService } from './useAppService';

/** The label for the day of `timestamp`. "Today" becomes "Yesterday" at midnight. */
export function useDayLabel(timestamp: number): string {
  const { clock, visibility } = useAppService();
  const [{ languageTag }] = useLocales();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const nextMidnight = startOfDay(addDays(now, 1)).getTime();
    return clock.startTimer(() => setNow(clock.now()), nextMidnight - now);
  }, [clock, now]);

  // Timers do not run while the app is suspended.
  useEffect(() => visibility.listen(() => setNow(clock.now())), [clock, visibility]);

  return formatDayLabel(timestamp, now, languageTag);
}
