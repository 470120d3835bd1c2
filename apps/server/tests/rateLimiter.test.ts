import { jest } from '@jest/globals';

import { RateLimiter } from '../src/shared/utils/RateLimiter.js';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

describe('a key that has reached its limit', () => {
  let limiter: RateLimiter;

  beforeEach(async () => {
    limiter = new RateLimiter(1, 60);
    await limiter.consumePoint('key');
  });

  it('is refused with the rest of the window, rounded up', async () => {
    jest.advanceTimersByTime(20_500);

    expect(await limiter.consumePoint('key')).toEqual({ isAllowed: false, retryAfterSeconds: 40 });
  });

  it('is allowed after the window, which a refusal does not extend', async () => {
    jest.advanceTimersByTime(59_000);
    await limiter.consumePoint('key');

    jest.advanceTimersByTime(1_000);

    expect(await limiter.consumePoint('key')).toEqual({ isAllowed: true });
  });
});
