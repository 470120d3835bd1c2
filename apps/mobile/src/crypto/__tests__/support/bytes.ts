import { hexToBytes } from '@noble/hashes/utils.js';

/** Encodings of the points of order 2, 4 and 8 on Curve25519 and its twist. */
export const LOW_ORDER_KEYS_HEX = [
  '0000000000000000000000000000000000000000000000000000000000000000',
  '0100000000000000000000000000000000000000000000000000000000000000',
  'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
  '5f9c95bca3508c24b1d0b1559c83ef5b04445cc4581c8e86d8224eddd09f1157',
  'ecffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
  'edffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
  'eeffffffffffffffffffffffffffffffffffffffffffffffffffffffffffff7f',
] as const;

export const LOW_ORDER_KEY = hexToBytes(LOW_ORDER_KEYS_HEX[2]);

/** Returns a copy of `bytes` with the lowest bit of the byte at `offset` inverted. */
export function flipBit(bytes: Uint8Array, offset: number): Uint8Array {
  return bytes.map((byte, index) => (index === offset ? byte ^ 1 : byte));
}

/** Returns a copy of `bytes` with `replacement` written at `offset`. */
export function replaceBytes(bytes: Uint8Array, offset: number, replacement: ArrayLike<number>) {
  const copy = bytes.slice();
  copy.set(replacement, offset);
  return copy;
}
