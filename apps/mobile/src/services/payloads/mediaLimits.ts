const MEBIBYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  photo: { maxBytes: 20 * MEBIBYTE },
  video: { maxBytes: 100 * MEBIBYTE, maxDurationMs: 3 * 60_000 },
  voice: { maxBytes: 20 * MEBIBYTE, maxDurationMs: 5 * 60_000 },
};

export type MediaKind = keyof typeof MEDIA_LIMITS;

export const MAX_WAVEFORM_LENGTH = 48;
