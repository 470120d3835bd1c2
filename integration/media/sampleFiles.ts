import { createHash, randomBytes } from 'node:crypto';

import { CHUNK_SIZE } from '@/services/attachments/EncryptedFile';
import {
  findBox,
  readFixture,
  sanitizeFile,
} from '@/services/media/videoMetadata/__tests__/helpers';

import type { MediaFile } from '../../dev/adapters';

export const MEBIBYTE = 1024 * 1024;
/** The chunk count of a photo of the default size: its thumbnail and four chunks of content. */
export const PHOTO_CHUNK_COUNT = 5;

/** Random bytes, which the simulated phone's encoder returns unchanged. */
export function createPhoto(sizeBytes = 3.5 * CHUNK_SIZE): MediaFile {
  return { mediaType: 'image/jpeg', bytes: randomBytes(sizeBytes) };
}

/** An MP4 without metadata, which an import leaves unchanged. Random bytes extend its last sample. */
export async function createVideo(sizeBytes = 2 * MEBIBYTE): Promise<MediaFile> {
  const file = await sanitizeFile(readFixture('android.mp4'));
  const extraLength = sizeBytes - file.length;
  const mediaDataSizeOffset = findBox(file, 'mdat').start;
  const lastSampleSizeOffset = findBox(file, 'stsz', file.lastIndexOf('stsz')).end - 4;
  for (const offset of [mediaDataSizeOffset, lastSampleSizeOffset]) {
    file.writeUInt32BE(file.readUInt32BE(offset) + extraLength, offset);
  }
  return { mediaType: 'video/mp4', bytes: Buffer.concat([file, randomBytes(extraLength)]) };
}

/** Tests compare digests, because Jest takes seconds to compare large byte arrays. */
export function computeDigest(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
