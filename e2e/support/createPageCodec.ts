import { hash } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MediaCodec } from '../../dev/adapters';

/** A worker's tests process the same few samples repeatedly. */
const resultCache = new Map<string, unknown>();

async function runCached<Result>(
  operation: string,
  bytes: Uint8Array,
  computeResult: () => Promise<Result>,
): Promise<Result> {
  const cacheKey = `${operation} ${hash('sha256', bytes)}`;
  if (!resultCache.has(cacheKey)) resultCache.set(cacheKey, await computeResult());
  return resultCache.get(cacheKey) as Result;
}

/** Lets a Node device encode in the device page `page`, so that its thumbnails are real images. */
export function createPageCodec(page: Page): MediaCodec {
  return {
    encodeJpeg: (bytes, options) =>
      runCached(`encodeJpeg ${JSON.stringify(options)}`, bytes, () =>
        page.evaluate(
          ({ bytes, options }) =>
            window.deviceControls.device.mediaProcessor.codec.encodeJpeg(bytes, options),
          { bytes, options },
        ),
      ),
    readVideoDurationMs: (bytes) =>
      runCached('readVideoDurationMs', bytes, () =>
        page.evaluate(
          (bytes) => window.deviceControls.device.mediaProcessor.codec.readVideoDurationMs(bytes),
          bytes,
        ),
      ),
    extractVideoFrame: (bytes) =>
      runCached('extractVideoFrame', bytes, () =>
        page.evaluate(
          (bytes) => window.deviceControls.device.mediaProcessor.codec.extractVideoFrame(bytes),
          bytes,
        ),
      ),
  };
}
