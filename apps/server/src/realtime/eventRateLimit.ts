import { secondsInMinute } from 'date-fns/constants';

import { EventError } from '../shared/utils/errors.js';
import { RateLimiter } from '../shared/utils/RateLimiter.js';

/** Returns a function that counts one event of a device, and throws above `eventsPerMinute`. */
export function createEventRateLimit(eventsPerMinute: number): (deviceId: string) => Promise<void> {
  const limiter = new RateLimiter(eventsPerMinute, secondsInMinute);
  return async (deviceId) => {
    const { isAllowed } = await limiter.consumePoint(deviceId);
    if (!isAllowed) throw new EventError('rate_limited');
  };
}
