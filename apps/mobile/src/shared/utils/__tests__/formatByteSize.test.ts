import { formatByteProgress, formatByteSize } from '../formatByteSize';

const MEGABYTE = 1024 * 1024;

describe('formatByteSize', () => {
  it.each([
    [1, '1 KB'],
    [840 * 1024, '840 KB'],
    [2.5 * MEGABYTE, '2.5 MB'],
    [20 * MEGABYTE, '20 MB'],
    [1536 * MEGABYTE, '1.5 GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatByteSize(sizeBytes)).toBe(expected);
  });

  it('distinguishes a size one byte above a limit from the limit', () => {
    expect(formatByteSize(20 * MEGABYTE + 1)).toBe('21 MB');
  });
});

describe('formatByteProgress', () => {
  it('uses the unit of the total for both amounts', () => {
    expect(formatByteProgress(MEGABYTE / 2, 18 * MEGABYTE)).toBe('0.5 of 18 MB');
  });

  it('never exceeds the total', () => {
    expect(formatByteProgress(19 * MEGABYTE, 18 * MEGABYTE)).toBe('18 of 18 MB');
  });
});
