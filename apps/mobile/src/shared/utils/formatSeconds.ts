import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

/** Formats `totalSeconds` as m:ss, rounded to the nearest second. */
export function formatSeconds(totalSeconds: number): string {
  const roundedSeconds = Math.round(totalSeconds);
  const minutes = Math.floor(roundedSeconds / secondsInMinute);
  return `${minutes}:${String(roundedSeconds % secondsInMinute).padStart(2, '0')}`;
}

export function formatMilliseconds(durationMs: number): string {
  return formatSeconds(durationMs / millisecondsInSecond);
}
