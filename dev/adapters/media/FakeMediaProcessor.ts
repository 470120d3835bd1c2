import { atom } from 'nanostores';

import type { MediaProcessor } from '@/platform';

import type { FakeProcess } from '../FakeProcess';
import type { FakeTemporaryFiles } from '../FakeTemporaryFiles';
import type { MediaCodec } from './mediaBackend';
import { waitUntilFalse } from './waitUntilFalse';

const QUICKTIME_BRAND = 'qt  ';

/** Applies `codec` to temporary files. Compressing a video copies it, metadata included. */
export class FakeMediaProcessor {
  /** While true, a video compression stops at 50%. */
  readonly isCompressionStalled = atom(false);

  constructor(
    public codec: MediaCodec,
    private readonly temporaryFiles: FakeTemporaryFiles,
  ) {}

  createAdapter(process: FakeProcess): MediaProcessor {
    const readFile = (uri: string) => this.temporaryFiles.readFile(uri);
    const writeFile = this.temporaryFiles.bindWriteFile(process);
    return {
      encodeJpeg: process.bindFunction(async (uri, options) => {
        const { bytes, width, height } = await this.codec.encodeJpeg(await readFile(uri), options);
        return { uri: await writeFile({ bytes, mediaType: 'image/jpeg' }), width, height };
      }),
      readVideoDurationMs: process.bindFunction(async (uri) =>
        this.codec.readVideoDurationMs(await readFile(uri)),
      ),
      extractVideoFrame: process.bindFunction(async (uri) => {
        const bytes = await this.codec.extractVideoFrame(await readFile(uri));
        return writeFile({ bytes, mediaType: 'image/jpeg' });
      }),
      compressVideo: process.bindFunction(async (uri, { onProgress, signal }) => {
        const bytes = await readFile(uri);
        onProgress(0.5);
        await waitUntilFalse(this.isCompressionStalled, signal);
        if (signal.aborted) throw new Error(`compression of ${uri} was aborted`);
        const mediaType = detectVideoType(bytes);
        return { uri: await writeFile({ bytes, mediaType }), mediaType };
      }),
    };
  }
}

function detectVideoType(bytes: Uint8Array): string {
  const majorBrand = String.fromCharCode(...bytes.subarray(8, 12));
  return majorBrand === QUICKTIME_BRAND ? 'video/quicktime' : 'video/mp4';
}
