import { z } from 'zod';

import type { Attachment } from '@/storage';

import { MAX_WAVEFORM_LENGTH, MEDIA_LIMITS, type MediaKind } from './mediaLimits';

const FILE_SECRET_BASE64_LENGTH = 44;
const MAX_PLACEHOLDER_BASE64_LENGTH = 16_384;
const MAX_DIMENSION = 16_384;

const previewSchema = z.object({
  width: z.int().min(1).max(MAX_DIMENSION),
  height: z.int().min(1).max(MAX_DIMENSION),
  placeholder: z.base64().max(MAX_PLACEHOLDER_BASE64_LENGTH),
});

function buildFileSchema(kind: MediaKind, mediaTypePattern: RegExp) {
  return z.object({
    fileSecret: z.base64().length(FILE_SECRET_BASE64_LENGTH),
    mediaType: z.string().max(100).regex(mediaTypePattern),
    sizeBytes: z.int().min(1).max(MEDIA_LIMITS[kind].maxBytes),
  });
}

/** What a payload may claim. The recipient checks it before it downloads anything. */
export const attachmentSchemas: Record<MediaKind, z.ZodType<Attachment>> = {
  photo: buildFileSchema('photo', /^image\/jpeg$/).extend({ preview: previewSchema }),
  video: buildFileSchema('video', /^video\/(mp4|quicktime)$/).extend({
    preview: previewSchema,
    durationMs: z.int().min(0).max(MEDIA_LIMITS.video.maxDurationMs),
  }),
  voice: buildFileSchema('voice', /^audio\/[\w;=.-]+$/).extend({
    waveform: z.array(z.int().min(0).max(100)).max(MAX_WAVEFORM_LENGTH),
    durationMs: z.int().min(0).max(MEDIA_LIMITS.voice.maxDurationMs),
  }),
};
