import { straightenQuotes } from '../straightenQuotes';

/** Applies to the result of `normalizeSharedSecret`. */
export const MIN_SHARED_SECRET_LENGTH = 8;

/**
 * Removes differences of Unicode form, case, quote style and spacing. The secret is agreed aloud
 * and SMP allows one attempt, so inaudible differences must not cause a mismatch. Idempotent.
 */
export function normalizeSharedSecret(secret: string): string {
  // Lowercasing can produce a sequence that is no longer in NFKC, hence the second pass.
  const lowercaseSecret = secret.normalize('NFKC').toLowerCase().normalize('NFKC');
  return straightenQuotes(lowercaseSecret).replace(/\s+/g, ' ').trim();
}
