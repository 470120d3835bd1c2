import { z } from 'zod';

import { idSchema } from './common.js';

export const CHUNK_MEDIA_TYPE = 'application/octet-stream';

const SECRETBOX_TAG_BYTES = 16;
export const MIN_CHUNK_BYTES = 1 + SECRETBOX_TAG_BYTES;
export const MAX_CHUNK_BYTES = 256 * 1024 + SECRETBOX_TAG_BYTES;
/** The largest attachment is one thumbnail chunk and the 400 chunks of a 100 MiB video. */
export const MAX_CHUNK_INDEX = 400;

const chunkIndexSchema = z.int().min(0).max(MAX_CHUNK_INDEX);

export const attachmentParamsSchema = z.object({ attachmentId: idSchema });

export const chunkParamsSchema = z.object({
  attachmentId: idSchema,
  // `z.coerce` would also accept blank, hexadecimal and exponent forms.
  chunkIndex: z
    .string()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(chunkIndexSchema)
    .meta({ type: 'integer', minimum: 0, maximum: MAX_CHUNK_INDEX, param: { required: true } }),
});

export const chunkListSchema = z
  .object({ chunkIndexes: z.array(chunkIndexSchema) })
  .meta({ id: 'ChunkList' });

export type ChunkParams = z.infer<typeof chunkParamsSchema>;
