import { milliseconds } from 'date-fns/milliseconds';

import { DEMO_DAYS, type DemoStep } from './demoScript';

export interface DemoTime {
  now: number;
  /** Midnight in the time zone that will display the conversation. */
  startOfToday: number;
}

/** Gives each step a timestamp. A day that would end after `now` is moved back to end at `now`. */
export function scheduleSteps({ now, startOfToday }: DemoTime): (DemoStep & { sentAt: number })[] {
  return DEMO_DAYS.flatMap(({ daysAgo, steps }) => {
    function getTimestamp({ time }: DemoStep): number {
      const [hours, minutes] = time.split(':').map(Number);
      return startOfToday + milliseconds({ days: -daysAgo, hours, minutes });
    }

    const offsetMs = Math.min(0, now - Math.max(...steps.map(getTimestamp)));
    return steps.map((step) => ({ ...step, sentAt: getTimestamp(step) + offsetMs }));
  });
}
