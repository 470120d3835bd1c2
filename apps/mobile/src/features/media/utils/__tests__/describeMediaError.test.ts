import { describeMediaError } from '../describeMediaError';

jest.mock('expo-haptics', () => ({}));

describe('describeMediaError', () => {
  it('rounds a duration just above the limit up, so that the two differ', () => {
    const error = { cause: 'tooLong', durationMs: 180_300, maxDurationMs: 180_000 } as const;

    const { description } = describeMediaError('video', error);

    expect(description).toContain('It lasts 3:01, and the limit is 3:00.');
  });
});
