import fc from 'fast-check';

import { addPadding, removePadding } from '../envelope/padding';
import { MalformedDataError } from '../errors';
import { replaceBytes } from './support/bytes';
import { seed } from './support/seed';

describe('padding', () => {
  it('round-trips any plaintext, including one that ends in zeros', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 1000, size: 'max' }), (plaintext) => {
      expect(removePadding(addPadding(plaintext))).toEqual(plaintext);
    });

    fc.assert(property, { seed, examples: [[new Uint8Array(0)], [new Uint8Array(7)]] });
  });

  it.each([
    [0, 256],
    [252, 256],
    [253, 272],
    [996, 1024],
    [1021, 1088],
    [40_000, 40_960],
  ])('pads %i bytes to %i', (plaintextLength, expectedLength) => {
    expect(addPadding(new Uint8Array(plaintextLength))).toHaveLength(expectedLength);
  });

  it('adds under 8% to a plaintext of 256 bytes or more', () => {
    const property = fc.property(fc.integer({ min: 256, max: 100_000 }), (length) => {
      expect(addPadding(new Uint8Array(length)).length).toBeLessThan(length * 1.08);
    });

    fc.assert(property, { seed });
  });

  it('rejects a length prefix that exceeds the data', () => {
    const padded = replaceBytes(addPadding(new Uint8Array(10)), 0, [0, 0, 0, 253]);

    expect(() => removePadding(padded)).toThrow(MalformedDataError);
  });

  it.each([3, 255])('rejects data truncated to %i bytes', (length) => {
    const padded = addPadding(new Uint8Array(10)).slice(0, length);

    expect(() => removePadding(padded)).toThrow(MalformedDataError);
  });
});
