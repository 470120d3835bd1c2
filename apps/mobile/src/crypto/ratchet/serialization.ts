/**
 * The stored form of a ratchet state: one line of JSON, then one line for each skipped key. Skipped
 * keys are already text, so they bypass JSON and base64. The result contains secret keys.
 */
import { base64 } from '@scure/base';
import { z } from 'zod';

import { MalformedDataError, rethrowAsMalformed } from '../errors';
import { SKIPPED_KEY_ENTRY_LENGTH } from './skippedKeys';
import type { RatchetState } from './types';

const FORMAT_VERSION = 1;
const KEY_LENGTH = 32;

const keySchema = z
  .string()
  .transform((text) => base64.decode(text))
  .refine((key) => key.length === KEY_LENGTH);
const chainFields = { chainKey: keySchema, nextIndex: z.uint32() };
const sendingChainSchema = z.object({
  keyPair: z.object({ publicKey: keySchema, privateKey: keySchema }),
  ...chainFields,
});
const receivingChainSchema = z.object({ publicKey: keySchema, ...chainFields });

const storedStateSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  rootKey: keySchema,
  previousChainLength: z.uint32(),
  chains: z.union([
    z.object({ sendingChain: sendingChainSchema, receivingChain: receivingChainSchema.nullable() }),
    z.object({ sendingChain: z.null(), receivingChain: receivingChainSchema }),
  ]),
});

export function serializeRatchetState(state: RatchetState): string {
  const { rootKey, previousChainLength, skippedKeys, ...chains } = state;
  const json = JSON.stringify(
    { version: FORMAT_VERSION, rootKey, previousChainLength, chains },
    (_name, value: unknown) => (value instanceof Uint8Array ? base64.encode(value) : value),
  );
  return [json].concat(skippedKeys).join('\n');
}

/** Throws MalformedDataError if `text` is not the output of `serializeRatchetState`. */
export function parseRatchetState(text: string): RatchetState {
  const lines = text.split('\n');
  const { rootKey, previousChainLength, chains } = rethrowAsMalformed(
    `ratchet state does not match format version ${FORMAT_VERSION}`,
    () => storedStateSchema.parse(JSON.parse(lines[0] ?? '')),
  );
  const skippedKeys = lines.slice(1);
  if (skippedKeys.some((entry) => entry.length !== SKIPPED_KEY_ENTRY_LENGTH)) {
    throw new MalformedDataError(`skipped key entry length is not ${SKIPPED_KEY_ENTRY_LENGTH}`);
  }
  return { rootKey, previousChainLength, skippedKeys, ...chains };
}
