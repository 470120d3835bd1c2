import { formatCountdown } from '../formatCountdown';

describe('formatCountdown', () => {
  it.each([
    [600, '10:00'],
    [522, '8:42'],
    [61, '1:01'],
    [0, '0:00'],
  ])('formats %i seconds as %s', (totalSeconds, expected) => {
    expect(formatCountdown(totalSeconds)).toBe(expected);
  });
});
