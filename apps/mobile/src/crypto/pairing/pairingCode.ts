import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { uint32Codec } from '../primitives/codec';
import { computeHkdf } from '../primitives/kdf';
import pairingWords from './pairingWords.json';

/** Sorted and lowercase. See pairingWords.md for the sources. */
export const PAIRING_WORDS: readonly string[] = pairingWords;

export const PAIRING_CODE_WORD_COUNT = 6;

/** Draws six independent words, which is 66 bits of entropy. */
export function generatePairingCode(): string[] {
  return Array.from({ length: PAIRING_CODE_WORD_COUNT }, generatePairingWord);
}

/** Ignores case and surrounding whitespace, as `hashPairingCode` and the handshake do. */
export function isPairingWord(word: string): boolean {
  return PAIRING_WORDS.includes(normalizeWord(word));
}

export function encodePairingCode(words: readonly string[]): Uint8Array {
  return utf8ToBytes(words.map(normalizeWord).join(' '));
}

/** Returns the 64 hex digits that identify the room to the relay, which never receives `words`. */
export function hashPairingCode(words: readonly string[]): string {
  return bytesToHex(computeHkdf('room', [encodePairingCode(words)]));
}

function generatePairingWord(): string {
  // The list length, 2^11, divides 2^32, so the remainder is unbiased.
  const wordIndex = uint32Codec.decode(randomBytes(uint32Codec.length)) % PAIRING_WORDS.length;
  const word = PAIRING_WORDS[wordIndex];
  if (word === undefined) {
    throw new RangeError(`wordIndex ${wordIndex} is outside PAIRING_WORDS`);
  }
  return word;
}

function normalizeWord(word: string): string {
  return word.trim().toLowerCase();
}
