import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

export function formatDayLabel(timestamp: number, now: number, locale: string): string {
  const ageInDays = differenceInCalendarDays(now, timestamp);
  const formatDate = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options).format(timestamp);

  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) return formatDate({ weekday: 'long' });
  if (isSameYear(timestamp, now)) {
    return formatDate({ weekday: 'short', day: 'numeric', month: 'long' });
  }
  return formatDate({ day: 'numeric', month: 'long', year: 'numeric' });
}

/** When `uses24HourClock` is null, `locale` decides the hour cycle. */
export function createTimeFormat(
  locale: string,
  uses24HourClock: boolean | null,
): Intl.DateTimeFormat {
  const hourCycle = uses24HourClock ? 'h23' : 'h12';
  return new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock === null ? undefined : hourCycle,
  });
}
