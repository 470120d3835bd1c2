import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { createTimeFormat } from '../utils/dateLabels';

/** Follows the phone's locale and its 12-hour or 24-hour setting. */
export function useTimeFormat(): Intl.DateTimeFormat {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return useMemo(
    () => createTimeFormat(languageTag, uses24hourClock),
    [languageTag, uses24hourClock],
  );
}
