import { z } from 'zod';

import { countCharacters, MIN_SHARED_SECRET_LENGTH, normalizeSharedSecret } from '@/services';

/** Both rules apply to the normalized secret, which is the value that the two phones compare. */
export const sharedSecretSchema = z
  .object({ secret: z.string(), confirmation: z.string() })
  .refine(
    ({ secret }) => countCharacters(normalizeSharedSecret(secret)) >= MIN_SHARED_SECRET_LENGTH,
    {
      path: ['secret'],
      error: `Too short. Use at least ${MIN_SHARED_SECRET_LENGTH} characters.`,
    },
  )
  .refine(
    ({ secret, confirmation }) =>
      normalizeSharedSecret(secret) === normalizeSharedSecret(confirmation),
    { path: ['confirmation'], error: "The two fields don't match." },
  );
