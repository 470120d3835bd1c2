import { secondsInMinute } from 'date-fns/constants';

import { EventError } from '../shared/utils/errors.js';
import { RateLimiter, type CounterTable } from '../shared/utils/RateLimiter.js';

/** Returns a function that counts one event of a device, and throws above `eventsPerMinute`. */
export function createEventRateLimit(
  eventsPerMinute: number,
  table?: CounterTable,
): (deviceId: string) => Promise<void> {
  const limiter = new RateLimiter(eventsPerMinute, secondsInMinute, table);
  return async (deviceId) => {
    const { isAllowed } = await limiter.consumePoint(deviceId);
    if (!isAllowed) throw new EventError('rate_limited');
  };
}
