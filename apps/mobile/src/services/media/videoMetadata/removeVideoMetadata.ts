import { without } from 'es-toolkit';

import { MalformedDataError } from '@/crypto';
import type { ByteReader } from '@/platform';

import {
  checkBoxCount,
  HEADER_LENGTH,
  LARGE_HEADER_LENGTH,
  parseBoxHeader,
  setFreeType,
  type BoxHeader,
} from './boxes';
import { readSampleRanges, type ByteRange } from './sampleRanges';
import { sanitizeMovieBox } from './sanitizeMovieBox';

const MAX_FILE_TYPE_BOX_SIZE = 256;
/** The sample tables of three minutes at 240 frames a second take about 1 MB. */
const MAX_MOVIE_BOX_SIZE = 8 * 1024 * 1024;

interface TopLevelBox extends BoxHeader {
  start: number;
  header: Uint8Array;
}

/** Bytes that the output holds from the file offset `start`. */
interface Patch {
  start: number;
  bytes: Uint8Array;
}

/**
 * Returns a same-length view of an MP4 or QuickTime file in which every byte is zero except the
 * structure that playback needs and the samples of the video and audio tracks. No offset moves, so
 * no table is rewritten. `source` must stay open while the view is in use.
 *
 * @throws MalformedDataError if `source` is not a complete, unfragmented file with a video track.
 */
export async function removeVideoMetadata(source: ByteReader): Promise<ByteReader> {
  const { boxes, trailerStart } = await readTopLevelBoxes(source);
  const fileTypeBox = getTopLevelBox(boxes, 'ftyp');
  const movieBox = getTopLevelBox(boxes, 'moov');
  const mediaDataBoxes = boxes.filter(({ type }) => type === 'mdat');
  const otherBoxes = without(boxes, fileTypeBox, movieBox, ...mediaDataBoxes);

  const movieBytes = await readBox(source, movieBox, MAX_MOVIE_BOX_SIZE);
  const tracks = sanitizeMovieBox({
    ...movieBox,
    payload: movieBytes.subarray(movieBox.headerLength),
  });
  const sampleRanges = readSampleRanges(tracks);
  sampleRanges.forEach((range) => checkSampleRange(range, mediaDataBoxes));

  otherBoxes.forEach(({ header }) => setFreeType(header));
  return createMaskedReader(source, sampleRanges, [
    ...boxes.map(({ start, header }) => ({ start, bytes: header })),
    { start: fileTypeBox.start, bytes: await readBox(source, fileTypeBox, MAX_FILE_TYPE_BOX_SIZE) },
    { start: movieBox.start, bytes: movieBytes },
    { start: trailerStart, bytes: createTrailerHeader(source.size - trailerStart) },
  ]);
}

/** The trailer is whatever follows the last well-formed box. Some cameras append their data there. */
async function readTopLevelBoxes(
  source: ByteReader,
): Promise<{ boxes: TopLevelBox[]; trailerStart: number }> {
  const boxes: TopLevelBox[] = [];
  let start = 0;
  while (start < source.size) {
    const bytes = await source.readBytes(start, LARGE_HEADER_LENGTH);
    const box = parseBoxHeader(bytes, source.size - start);
    if (!box) break;
    boxes.push({ ...box, start, header: new Uint8Array(bytes.subarray(0, box.headerLength)) });
    checkBoxCount(boxes.length);
    start += box.size;
  }
  return { boxes, trailerStart: start };
}

function getTopLevelBox(boxes: TopLevelBox[], type: string): TopLevelBox {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new MalformedDataError(`source has no complete ${type} box`);
  return box;
}

/** Returns a copy, because `source` may return a view of its own buffer. */
async function readBox(source: ByteReader, box: TopLevelBox, maxSize: number): Promise<Uint8Array> {
  if (box.size > maxSize) {
    throw new MalformedDataError(`${box.type} box size ${box.size} exceeds maxSize ${maxSize}`);
  }
  return new Uint8Array(await source.readBytes(box.start, box.size));
}

function checkSampleRange({ start, end }: ByteRange, mediaDataBoxes: TopLevelBox[]): void {
  const isContained = mediaDataBoxes.some(
    (box) => start >= box.start + box.headerLength && end <= box.start + box.size,
  );
  if (!isContained) {
    throw new MalformedDataError(
      `samples at offsets ${start} to ${end} are outside every mdat box`,
    );
  }
}

/** Makes the trailer a `free` box, if it is long enough for a header. */
function createTrailerHeader(trailerLength: number): Uint8Array {
  if (trailerLength < HEADER_LENGTH) return new Uint8Array(0);
  const header = new Uint8Array(HEADER_LENGTH);
  new DataView(header.buffer).setUint32(0, trailerLength);
  setFreeType(header);
  return header;
}

/** Reads `source` within `keptRanges`, `patches` where they apply, and zeros everywhere else. */
function createMaskedReader(
  source: ByteReader,
  keptRanges: ByteRange[],
  patches: Patch[],
): ByteReader {
  return {
    size: source.size,
    async readBytes(offset, length) {
      const input = await source.readBytes(offset, length);
      const output = new Uint8Array(input.length);
      const clipRange = (start: number, end: number): ByteRange => ({
        start: Math.max(start, offset),
        end: Math.min(end, offset + output.length),
      });

      for (const range of keptRanges) {
        const { start, end } = clipRange(range.start, range.end);
        if (start >= end) continue;
        output.set(input.subarray(start - offset, end - offset), start - offset);
      }
      for (const patch of patches) {
        const { start, end } = clipRange(patch.start, patch.start + patch.bytes.length);
        if (start >= end) continue;
        output.set(patch.bytes.subarray(start - patch.start, end - patch.start), start - offset);
      }
      return output;
    },
  };
}
