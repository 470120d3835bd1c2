import { secondsInMinute } from 'date-fns/constants';

export function formatCountdown(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
  return `${minutes}:${seconds}`;
}
