import { utf8 } from '@scure/base';

import { scaleToFit, type MediaCodec, type MediaFile, type Microphone } from './mediaBackend';

const CORRUPT_PREFIX = 'corrupt';
const PIXELS_PER_BYTE = 4;

/**
 * Decodes nothing. An image that fits `maxDimension` keeps its bytes, and a larger one is truncated.
 * Input that is empty or starts with the ASCII text "corrupt" is rejected.
 */
export function createScriptedCodec({
  imageSize = { width: 1600, height: 1200 },
  videoDurationMs = 10_000,
} = {}): MediaCodec {
  return {
    async encodeJpeg(bytes, { maxDimension }) {
      assertDecodable(bytes);
      const { width, height } = scaleToFit(imageSize, maxDimension);
      const isScaled = width < imageSize.width;
      return { width, height, bytes: isScaled ? truncateBytes(bytes, width * height) : bytes };
    },
    async readVideoDurationMs(bytes) {
      assertDecodable(bytes);
      return videoDurationMs;
    },
    async extractVideoFrame(bytes) {
      assertDecodable(bytes);
      return truncateBytes(bytes, imageSize.width * imageSize.height);
    },
  };
}

/** Records `file`. Levels and duration come only from `FakeAudioRecorder.emitLevels`. */
export function createScriptedMicrophone(
  file: MediaFile = { bytes: utf8.decode('recorded audio'), mediaType: 'audio/mp4' },
): Microphone {
  return { startCapture: async () => ({ getDurationMs: () => 0, close: async () => file }) };
}

function truncateBytes(bytes: Uint8Array, pixelCount: number): Uint8Array {
  return bytes.subarray(0, Math.ceil(pixelCount / PIXELS_PER_BYTE));
}

function assertDecodable(bytes: Uint8Array): void {
  const prefix = String.fromCharCode(...bytes.subarray(0, CORRUPT_PREFIX.length));
  if (bytes.length === 0 || prefix === CORRUPT_PREFIX) {
    throw new Error(`cannot decode a media file of ${bytes.length} bytes`);
  }
}
