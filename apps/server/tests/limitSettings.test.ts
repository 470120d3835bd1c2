import { parseEnvironment } from '../src/shared/config/environment.js';
import { parseLimits } from '../src/shared/config/limits.js';

describe.each([
  ['MAX_CIPHERTEXT_LENGTH', 'maxCiphertextLength', 131_072],
  ['MAX_PENDING_ENVELOPES', 'maxPendingEnvelopes', 20_000],
  ['MAX_PENDING_BYTES', 'maxPendingBytes', 2_147_483_648],
  ['MAX_QUEUED_EVENT_BYTES', 'maxQueuedEventBytes', 67_108_864],
  ['RATE_LIMIT_ENVELOPES_PER_MINUTE', 'envelopesPerMinute', 6_000],
  ['RATE_LIMIT_JOINS_PER_MINUTE', 'joinsPerMinute', 10],
  ['RATE_LIMIT_REGISTRATIONS_PER_HOUR', 'registrationsPerHour', 60],
] as const)('%s', (variableName, limitName, expectedDefault) => {
  it(`defaults to ${expectedDefault}`, () => {
    expect(parseLimits({})[limitName]).toBe(expectedDefault);
  });

  it(`sets ${limitName}`, () => {
    expect(parseLimits({ [variableName]: '1000' })[limitName]).toBe(1000);
  });

  it.each(['0', '1.5', '2GB'])('rejects %s with an error that names the variable', (value) => {
    expect(() => parseLimits({ [variableName]: value })).toThrow(variableName);
  });
});

it('rejects a MAX_CIPHERTEXT_LENGTH above the maximum of the API schema', () => {
  expect(() => parseLimits({ MAX_CIPHERTEXT_LENGTH: '131073' })).toThrow('131072');
});

it('trusts no proxy by default', () => {
  const environment = parseEnvironment({ DATABASE_URL: 'postgres://localhost/sotto' });

  expect(environment.TRUSTED_PROXY_COUNT).toBe(0);
});
