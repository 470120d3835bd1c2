import fc from 'fast-check';

import { generatePairingCode, hashPairingCode, isPairingWord, PAIRING_WORDS } from '..';
import { seed } from './support/seed';

const CODE_WORDS = ['abdomen', 'ability', 'able', 'about', 'above', 'abroad'];

function mockRandomBytes(byte: number): void {
  jest.spyOn(globalThis.crypto, 'getRandomValues').mockReturnValue(new Uint8Array(4).fill(byte));
}

afterEach(() => jest.restoreAllMocks());

describe('PAIRING_WORDS', () => {
  it('has 2048 words', () => {
    expect(PAIRING_WORDS).toHaveLength(2048);
  });

  it('is sorted and has no duplicates', () => {
    expect(PAIRING_WORDS).toEqual([...new Set(PAIRING_WORDS)].sort());
  });

  it('has only words of 4 to 9 lowercase letters', () => {
    expect(PAIRING_WORDS.filter((word) => !/^[a-z]{4,9}$/.test(word))).toEqual([]);
  });

  it('has no word that is a prefix of another', () => {
    const prefixes = PAIRING_WORDS.filter((word, index) =>
      PAIRING_WORDS[index + 1]?.startsWith(word),
    );

    expect(prefixes).toEqual([]);
  });
});

describe('generatePairingCode', () => {
  it('returns a different code on each call', () => {
    expect(generatePairingCode()).not.toEqual(generatePairingCode());
  });

  it.each([
    [0x00, 0],
    [0xff, 2047],
  ])('maps random bytes of %i to six words at index %i', (byte, wordIndex) => {
    mockRandomBytes(byte);

    expect(generatePairingCode()).toEqual(Array(6).fill(PAIRING_WORDS[wordIndex]));
  });
});

describe('isPairingWord', () => {
  it.each(['ability', ' Ability '])('accepts "%s"', (word) => {
    expect(isPairingWord(word)).toBe(true);
  });

  it.each(['', 'abilit', 'able about'])('rejects "%s"', (word) => {
    expect(isPairingWord(word)).toBe(false);
  });
});

describe('hashPairingCode', () => {
  it('returns 64 hex digits for any code', () => {
    const codes = fc.array(fc.constantFrom(...PAIRING_WORDS), { minLength: 6, maxLength: 6 });
    const property = fc.property(codes, (words) => {
      expect(hashPairingCode(words)).toMatch(/^[0-9a-f]{64}$/);
    });

    fc.assert(property, { seed });
  });

  it('ignores case and surrounding whitespace', () => {
    const typedWords = CODE_WORDS.map((word) => ` ${word.toUpperCase()}\n`);

    expect(hashPairingCode(typedWords)).toBe(hashPairingCode(CODE_WORDS));
  });

  it('depends on the order of the words', () => {
    expect(hashPairingCode([...CODE_WORDS].reverse())).not.toBe(hashPairingCode(CODE_WORDS));
  });
});
