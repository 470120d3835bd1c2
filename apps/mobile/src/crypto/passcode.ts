import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Argon2idFunction, Argon2idParameters } from './pairing/types';
import { straightenQuotes } from './straightenQuotes';

/** Both apply to the code points of `normalizePasscode`'s result. */
export const MIN_PASSCODE_LENGTH = 6;
export const MAX_PASSCODE_LENGTH = 32;

const SALT_LENGTH = 16;
const ARGON2ID_PARAMETERS = { memoryKib: 64 * 1024, iterations: 3, parallelism: 1 };

/** Stored beside the encrypted key, so that a later release can raise the cost. */
export interface PasscodeDerivation {
  salt: Uint8Array;
  parameters: Argon2idParameters;
}

export function normalizePasscode(passcode: string): string {
  return straightenQuotes(passcode.normalize('NFKC'));
}

export function generatePasscodeDerivation(): PasscodeDerivation {
  return { salt: randomBytes(SALT_LENGTH), parameters: ARGON2ID_PARAMETERS };
}

export function derivePasscodeKey(
  deriveArgon2id: Argon2idFunction,
  passcode: string,
  { salt, parameters }: PasscodeDerivation,
): Promise<Uint8Array> {
  return deriveArgon2id(utf8ToBytes(normalizePasscode(passcode)), salt, parameters);
}
