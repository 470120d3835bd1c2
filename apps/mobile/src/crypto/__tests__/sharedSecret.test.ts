import fc from 'fast-check';

import { normalizeSharedSecret } from '..';
import { seed } from './support/seed';

describe('normalizeSharedSecret', () => {
  it.each([
    ['lowercases letters', 'River STONE', 'river stone'],
    ['trims whitespace', '  river stone\n', 'river stone'],
    ['collapses whitespace', 'river \t\u00a0stone', 'river stone'],
    ['straightens apostrophes', '‘tis Sam’s', "'tis sam's"],
    ['straightens quotation marks', '“river” „stone“', '"river" "stone"'],
    ['composes accents', 'cafe\u0301', 'caf\u00e9'],
    ['converts full-width characters', 'ｒｉｖｅｒ４２', 'river42'],
    ['keeps punctuation and emoji', 'river-stone! 🌊', 'river-stone! 🌊'],
  ])('%s', (_behaviour, secret, expected) => {
    expect(normalizeSharedSecret(secret)).toBe(expected);
  });

  it('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (secret) => {
      const normalized = normalizeSharedSecret(secret);

      expect(normalizeSharedSecret(normalized)).toBe(normalized);
    });

    // J with a caron has a precomposed form only in lowercase.
    fc.assert(property, { seed, numRuns: 1000, examples: [['J\u030c']] });
  });
});
