import { hash } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MediaCodec } from '../../dev/adapters';

/** A worker's tests encode the same few samples repeatedly. */
const jpegCache = new Map<string, Awaited<ReturnType<MediaCodec['encodeJpeg']>>>();

/** Lets a Node device encode in the device page `page`, so that its thumbnails are real images. */
export function createPageCodec(page: Page): MediaCodec {
  return {
    encodeJpeg: async (bytes, options) => {
      const cacheKey = JSON.stringify([hash('sha256', bytes), options]);
      const jpeg =
        jpegCache.get(cacheKey) ??
        (await page.evaluate(
          ({ bytes, options }) =>
            window.deviceControls.device.mediaProcessor.codec.encodeJpeg(bytes, options),
          { bytes, options },
        ));
      jpegCache.set(cacheKey, jpeg);
      return jpeg;
    },
    readVideoDurationMs: (bytes) =>
      page.evaluate(
        (bytes) => window.deviceControls.device.mediaProcessor.codec.readVideoDurationMs(bytes),
        bytes,
      ),
    extractVideoFrame: (bytes) =>
      page.evaluate(
        (bytes) => window.deviceControls.device.mediaProcessor.codec.extractVideoFrame(bytes),
        bytes,
      ),
  };
}
