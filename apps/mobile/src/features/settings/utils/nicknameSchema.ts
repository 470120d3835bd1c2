import { z } from 'zod';

import { countCharacters, MAX_NICKNAME_LENGTH } from '@/services';

export const nicknameSchema = z.object({
  nickname: z
    .string()
    .trim()
    .refine(
      (nickname) => countCharacters(nickname) <= MAX_NICKNAME_LENGTH,
      `Use ${MAX_NICKNAME_LENGTH} characters or fewer.`,
    ),
});
