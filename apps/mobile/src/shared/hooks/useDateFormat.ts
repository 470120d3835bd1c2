import { useLocales } from 'expo-localization';
import { useMemo } from 'react';

/** Follows the phone's locale. `options` must be a stable reference. */
export function useDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const [{ languageTag }] = useLocales();
  return useMemo(() => new Intl.DateTimeFormat(languageTag, options), [languageTag, options]);
}
