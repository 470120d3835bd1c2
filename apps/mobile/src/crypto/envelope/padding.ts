/** Limits what a ciphertext's length reveals. The layout is `uint32 length ‖ plaintext ‖ zeros`. */
import { assertLength, uint32Codec } from '../primitives/codec';

const MIN_PADDED_LENGTH = 256;
const PREFIX_LENGTH = uint32Codec.length;

export function addPadding(plaintext: Uint8Array): Uint8Array {
  const padded = new Uint8Array(getPaddedLength(plaintext.length));
  padded.set(uint32Codec.encode(plaintext.length));
  padded.set(plaintext, PREFIX_LENGTH);
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  const plaintextLength = uint32Codec.decode(padded.subarray(0, PREFIX_LENGTH));
  assertLength('padded plaintext', padded, getPaddedLength(plaintextLength));
  return padded.slice(PREFIX_LENGTH, PREFIX_LENGTH + plaintextLength);
}

/** Padmé: rounds up to a length whose mantissa has no more bits than its exponent. */
function getPaddedLength(plaintextLength: number): number {
  const length = Math.max(PREFIX_LENGTH + plaintextLength, MIN_PADDED_LENGTH);
  const exponent = getBitLength(length) - 1;
  const blockLength = 2 ** (exponent - getBitLength(exponent));
  return Math.ceil(length / blockLength) * blockLength;
}

function getBitLength(value: number): number {
  return value.toString(2).length;
}
