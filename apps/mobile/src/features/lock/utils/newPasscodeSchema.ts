import { z } from 'zod';

import {
  countCharacters,
  MAX_PASSCODE_LENGTH,
  MIN_PASSCODE_LENGTH,
  normalizePasscode,
} from '@/services';

function measurePasscode(passcode: string): number {
  return countCharacters(normalizePasscode(passcode));
}

/** The rules apply to the normalized passcode, from which the key is derived. */
export const newPasscodeSchema = z
  .object({
    secret: z
      .string()
      .refine((passcode) => measurePasscode(passcode) >= MIN_PASSCODE_LENGTH, {
        error: `Too short. Use at least ${MIN_PASSCODE_LENGTH} characters.`,
      })
      .refine((passcode) => measurePasscode(passcode) <= MAX_PASSCODE_LENGTH, {
        error: `Too long. Use at most ${MAX_PASSCODE_LENGTH} characters.`,
      }),
    confirmation: z.string(),
  })
  .refine(
    ({ secret, confirmation }) => normalizePasscode(secret) === normalizePasscode(confirmation),
    { path: ['confirmation'], error: "The two passcodes don't match." },
  );
