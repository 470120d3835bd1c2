import { z } from 'zod';

import { idSchema, nonceSchema } from './common.js';

export const MAX_TYPING_CIPHERTEXT_LENGTH = 512;

export const typingUpdateSchema = z
  .object({
    roomId: idSchema,
    ciphertext: z.base64().min(1).max(MAX_TYPING_CIPHERTEXT_LENGTH),
    nonce: nonceSchema,
  })
  .meta({ id: 'TypingUpdate' });

export type TypingUpdate = z.infer<typeof typingUpdateSchema>;
