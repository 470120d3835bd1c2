import fc from 'fast-check';

import { MAX_CIPHERTEXT_LENGTH } from '../../src/contract/envelopes.js';

export const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 40 };

export type FieldValue = string | number | boolean;

/** Characters that no id, token, enum value or base64 string contains. */
const invalidCharacter = fc.constantFrom('\0', ' ', '\n', 'é', '\u202e', '😀');

export function buildCorruptedString(validValue: string): fc.Arbitrary<string> {
  return fc
    .tuple(fc.nat(validValue.length), invalidCharacter)
    .map(
      ([index, character]) => validValue.slice(0, index) + character + validValue.slice(index + 1),
    );
}

/** Does not consult the relay's schemas, so that a schema that accepts too much fails a test. */
export function buildInvalidValue(validValue: FieldValue): fc.Arbitrary<unknown> {
  const wrongType = fc
    .oneof(fc.jsonValue({ maxDepth: 2 }), fc.uint8Array(), fc.constant([validValue]))
    .filter((value) => typeof value !== typeof validValue);

  switch (typeof validValue) {
    case 'string': {
      const wrongLength = fc.constantFrom('', validValue + 'a'.repeat(MAX_CIPHERTEXT_LENGTH));
      return fc.oneof(wrongType, wrongLength, buildCorruptedString(validValue));
    }
    case 'number':
      return fc.oneof(wrongType, fc.integer({ max: -1 }), fc.constantFrom(0.5, 2 ** 15, 1e300));
    case 'boolean':
      return wrongType;
  }
}

/** `validObject` with one invalid field, or a value that has none of its fields. */
export function buildMalformedObject(
  validObject: Record<string, FieldValue>,
): fc.Arbitrary<unknown> {
  const withInvalidField = fc
    .constantFrom(...Object.entries(validObject))
    .chain(([name, validValue]) =>
      buildInvalidValue(validValue).map((value) => ({ ...validObject, [name]: value })),
    );
  return fc.oneof({ arbitrary: withInvalidField, weight: 4 }, fc.jsonValue({ maxDepth: 2 }));
}
