import { File } from 'expo-file-system';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';

import type { EncodedFile, MediaProcessor } from '../media';
import { deleteIfPresent } from './fileOperations';
import { allocateTemporaryFile, listCompressorFiles } from './plaintextLocations';

type CompressionOptions = Parameters<MediaProcessor['compressVideo']>[1];

// At this size, the `auto` method encodes H.264 at up to 2 Mbit/s: about 50 MB for 3 minutes with
// audio. At 1920 it would be over 80 MB, too near the limit for an encoder that overshoots.
const MAX_VIDEO_DIMENSION = 1280;
const PROGRESS_STEP_PERCENT = 1;
const ABORT_MESSAGE = 'compressVideo was aborted by its signal';

async function createFrameFile(videoUri: string): Promise<File> {
  const { path } = await createVideoThumbnail(videoUri);
  // `path` is a URI on Android and a bare path on iOS.
  return new File(path.startsWith('file://') ? path : `file://${path}`);
}

export async function extractVideoFrame(uri: string): Promise<string> {
  const frameFile = await createFrameFile(uri);
  return frameFile.uri;
}

export async function readVideoDurationMs(uri: string): Promise<number> {
  // On iOS, `getVideoMetaData` never settles for a file without a video track. This rejects first.
  deleteIfPresent(await createFrameFile(uri));
  const { duration: durationSeconds } = await getVideoMetaData(uri);
  return Math.round(durationSeconds * 1000);
}

/** Rejects as soon as `signal` aborts: after an early cancellation, Android never settles. */
function runCompressor(uri: string, { onProgress, signal }: CompressionOptions): Promise<string> {
  return new Promise((resolve, reject) => {
    let cancellationId = '';
    const cancelCompression = () => {
      Video.cancelCompression(cancellationId);
      reject(new Error(ABORT_MESSAGE));
    };
    signal.addEventListener('abort', cancelCompression);

    Video.compress(
      uri,
      {
        compressionMethod: 'auto',
        maxSize: MAX_VIDEO_DIMENSION,
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: (id) => {
          cancellationId = id;
        },
      },
      (fraction) => {
        if (!signal.aborted) onProgress(fraction);
      },
    )
      .then((outputUri) => {
        // The library ignores a cancellation that arrives before its encoder has started.
        if (signal.aborted && outputUri !== uri) deleteIfPresent(new File(outputUri));
        resolve(outputUri);
      })
      .catch(reject)
      .finally(() => signal.removeEventListener('abort', cancelCompression));
  });
}

async function copyVideo(uri: string): Promise<EncodedFile> {
  const mediaType = /\.mov$/i.test(uri) ? 'video/quicktime' : 'video/mp4';
  const outputFile = allocateTemporaryFile(mediaType);
  await new File(uri).copy(outputFile);
  return { uri: outputFile.uri, mediaType };
}

export async function compressVideo(
  uri: string,
  options: CompressionOptions,
): Promise<EncodedFile> {
  if (options.signal.aborted) throw new Error(ABORT_MESSAGE);
  try {
    const compressedUri = await runCompressor(uri, options);
    // The library returns its input when it skips a file, and the caller deletes the result.
    if (compressedUri === uri) return await copyVideo(uri);

    // On iOS the output is in tmp, where `temporaryFiles.deleteFile` does not delete.
    const outputFile = allocateTemporaryFile('video/mp4');
    await new File(compressedUri).move(outputFile);
    return { uri: outputFile.uri, mediaType: 'video/mp4' };
  } catch (error) {
    listCompressorFiles().forEach(deleteIfPresent);
    throw error;
  }
}
