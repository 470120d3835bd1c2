import type { Page } from '@playwright/test';

import type { MediaCodec } from '../../dev/adapters';

/** Lets a Node device encode in the device page `page`, so that its thumbnails are real images. */
export function createPageCodec(page: Page): MediaCodec {
  return {
    encodeJpeg: (bytes, options) =>
      page.evaluate(
        ({ bytes, options }) =>
          window.deviceControls.device.mediaProcessor.codec.encodeJpeg(bytes, options),
        { bytes, options },
      ),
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
