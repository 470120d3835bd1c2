/**
 * Keys of messages that have not arrived. The ratchet state is serialized on every message, so each
 * entry is encoded once and stays text: `base64(chain id ‖ message index) ‖ base64(message key)`.
 */
import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import { uint32Codec } from '../primitives/codec';
import type { RatchetHeader } from './types';

export const MAX_SKIPPED_KEYS = 2000;

export const SKIPPED_KEY_ENTRY_LENGTH = 60;

/** The chain id is a prefix of the ratchet public key. A collision could only fail a decryption. */
const CHAIN_ID_LENGTH = 8;

export function encodeSkippedKey(
  publicKey: Uint8Array,
  messageIndex: number,
  messageKey: Uint8Array,
): string {
  return encodeEntryId(publicKey, messageIndex) + base64.encode(messageKey);
}

/** Returns the key stored for `header` and the remaining entries, or null if none is stored. */
export function takeSkippedKey(
  skippedKeys: readonly string[],
  header: RatchetHeader,
): { messageKey: Uint8Array; remainingKeys: string[] } | null {
  const entryId = encodeEntryId(header.publicKey, header.messageIndex);
  const matchingEntry = skippedKeys.find((entry) => entry.startsWith(entryId));
  if (matchingEntry === undefined) {
    return null;
  }
  return {
    messageKey: base64.decode(matchingEntry.slice(entryId.length)),
    remainingKeys: skippedKeys.filter((entry) => entry !== matchingEntry),
  };
}

function encodeEntryId(publicKey: Uint8Array, messageIndex: number): string {
  const chainId = publicKey.subarray(0, CHAIN_ID_LENGTH);
  return base64.encode(concatBytes(chainId, uint32Codec.encode(messageIndex)));
}
