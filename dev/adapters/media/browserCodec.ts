import { createBlob, readBlob } from './blobs';
import { scaleToFit, type ImageSize, type MediaCodec } from './mediaBackend';

const FRAME_QUALITY = 0.9;

export const browserCodec: MediaCodec = {
  async encodeJpeg(bytes, { maxDimension, quality }) {
    // Decoding applies the EXIF orientation, and the canvas keeps no metadata.
    const bitmap = await createImageBitmap(createBlob(bytes));
    try {
      const size = scaleToFit(bitmap, maxDimension);
      return { ...size, bytes: await drawJpeg(bitmap, size, quality) };
    } finally {
      bitmap.close();
    }
  },

  readVideoDurationMs: (bytes) =>
    readVideo(bytes, async (video) => Math.round(video.duration * 1000)),

  extractVideoFrame: (bytes) =>
    readVideo(bytes, async (video) => {
      // A detached element can draw an empty frame until it has completed a seek.
      video.currentTime = 0;
      await waitForEvent(video, 'seeked');
      return drawJpeg(video, { width: video.videoWidth, height: video.videoHeight }, FRAME_QUALITY);
    }),
};

async function drawJpeg(source: CanvasImageSource, { width, height }: ImageSize, quality: number) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`cannot create a 2d context of ${width}x${height} pixels`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return readBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

async function readVideo<Result>(
  bytes: Uint8Array,
  readResult: (video: HTMLVideoElement) => Promise<Result>,
): Promise<Result> {
  const url = URL.createObjectURL(createBlob(bytes));
  const video = document.createElement('video');
  video.preload = 'auto';
  video.src = url;
  try {
    await waitForEvent(video, 'loadeddata');
    return await readResult(video);
  } finally {
    // Releases the decoder.
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  }
}

function waitForEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve());
    video.onerror = () => reject(new Error(`cannot decode the video: ${video.error?.message}`));
  });
}
