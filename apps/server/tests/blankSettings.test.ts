import { parseEnvironment } from '../src/shared/config/environment.js';
import { parseLimits } from '../src/shared/config/limits.js';

const DATABASE_URL = 'postgres://localhost/sotto';

it('uses the default for a blank PORT, instead of a random port', () => {
  expect(parseEnvironment({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});

it('uses the default for a blank limit', () => {
  expect(parseLimits({ MAX_PENDING_ENVELOPES: ' ' }).maxPendingEnvelopes).toBe(20_000);
});

it('rejects a blank DATABASE_URL', () => {
  expect(() => parseEnvironment({ DATABASE_URL: '' })).toThrow('DATABASE_URL');
});
