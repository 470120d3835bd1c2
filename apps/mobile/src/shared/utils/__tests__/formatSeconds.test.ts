import { formatSeconds } from '../formatSeconds';

describe('formatSeconds', () => {
  it.each([
    [600, '10:00'],
    [522, '8:42'],
    [61, '1:01'],
    [59.6, '1:00'],
    [0, '0:00'],
  ])('formats %d seconds as %s', (totalSeconds, expected) => {
    expect(formatSeconds(totalSeconds)).toBe(expected);
  });
});
