import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { uint32Codec } from './codec';

export const HASH_LENGTH = 32;

export function encodeLabel(label: string): Uint8Array {
  return utf8ToBytes(`sotto/v1/${label}`);
}

/** The length prefixes give distinct lists of `inputs` distinct encodings. */
export function concatLengthPrefixed(inputs: Uint8Array[]): Uint8Array {
  return concatBytes(...inputs.flatMap((input) => [uint32Codec.encode(input.length), input]));
}

export function computeHash(label: string, inputs: Uint8Array[]): Uint8Array {
  return sha256(concatLengthPrefixed([encodeLabel(label), ...inputs]));
}

export function computeHmac(key: Uint8Array, message: Uint8Array): Uint8Array {
  return hmac(sha256, key, message);
}

/** HKDF-SHA-256 with `secrets` as the input key material and `label` as the info. */
export function computeHkdf(
  label: string,
  secrets: Uint8Array[],
  { salt, length = HASH_LENGTH }: { salt?: Uint8Array; length?: number } = {},
): Uint8Array {
  return hkdf(sha256, concatLengthPrefixed(secrets), salt, encodeLabel(label), length);
}
