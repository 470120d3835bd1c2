import { sharedSecretSchema } from '../sharedSecretSchema';

function findInvalidFields(secret: string, confirmation = secret) {
  const { error } = sharedSecretSchema.safeParse({ secret, confirmation });
  return error?.issues.flatMap((issue) => issue.path) ?? [];
}

describe('sharedSecretSchema', () => {
  it('accepts a confirmed secret of 8 characters', () => {
    expect(findInvalidFields('river 42')).toEqual([]);
  });

  it('rejects a secret of 7 characters', () => {
    expect(findInvalidFields('river42')).toEqual(['secret']);
  });

  it('rejects an empty secret', () => {
    expect(findInvalidFields('')).toEqual(['secret']);
  });

  it('excludes extra spaces from the length', () => {
    expect(findInvalidFields('  a     b  ')).toEqual(['secret']);
  });

  it('counts a surrogate pair as one character', () => {
    expect(findInvalidFields('🌊🌊🌊🌊')).toEqual(['secret']);
  });

  it('rejects a confirmation that differs from the secret', () => {
    expect(findInvalidFields('river stone 42', 'river stone 43')).toEqual(['confirmation']);
  });

  it('ignores case and extra spaces in the confirmation', () => {
    expect(findInvalidFields('river stone 42', 'River  stone 42 ')).toEqual([]);
  });
});
