import { MalformedDataError } from '@/crypto';

import { mergeRanges } from '../../shared/mergeRanges';
import { getChildBox, readUint, type Box } from './boxes';

/** File offsets. `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

// Offsets within the payloads of the stco, co64, stsc and stsz tables.
const ENTRY_COUNT_OFFSET = 4;
const ENTRIES_OFFSET = 8;
const RUN_LENGTH = 12;
const UNIFORM_SIZE_OFFSET = 4;
const SIZES_OFFSET = 12;

/** Returns the ranges of the file that hold the samples of `tracks`, sorted and merged. */
export function readSampleRanges(tracks: Box[]): ByteRange[] {
  return mergeRanges(tracks.flatMap(readChunkRanges));
}

/** An MP4 chunk is a sequence of one track's samples that are contiguous in the file. */
function readChunkRanges(track: Box): ByteRange[] {
  const sampleTable = getChildBox(getChildBox(getChildBox(track, 'mdia'), 'minf'), 'stbl');
  const sampleSizes = getChildBox(sampleTable, 'stsz');
  const sampleCountsByFirstChunk = readChunkRuns(getChildBox(sampleTable, 'stsc'));

  let sampleIndex = 0;
  let sampleCount: number | undefined;
  return readChunkOffsets(getChildBox(sampleTable, 'stco', 'co64')).map((start, chunkIndex) => {
    sampleCount = sampleCountsByFirstChunk.get(chunkIndex) ?? sampleCount;
    if (sampleCount === undefined) throw new MalformedDataError('stsc box omits the first chunk');
    const end = start + sumSampleSizes(sampleSizes, sampleIndex, sampleCount);
    sampleIndex += sampleCount;
    return { start, end };
  });
}

function readChunkOffsets(table: Box): number[] {
  const entryLength = table.type === 'co64' ? 8 : 4;
  return mapEntries(table, entryLength, (offset) => readUint(table.payload, offset, entryLength));
}

/** Maps the index of a run's first chunk to the sample count of each chunk in that run. */
function readChunkRuns(table: Box): Map<number, number> {
  return new Map(
    mapEntries(table, RUN_LENGTH, (offset): [number, number] => [
      readUint(table.payload, offset, 4) - 1,
      readUint(table.payload, offset + 4, 4),
    ]),
  );
}

function sumSampleSizes({ payload }: Box, firstIndex: number, sampleCount: number): number {
  const uniformSize = readUint(payload, UNIFORM_SIZE_OFFSET, 4);
  if (uniformSize > 0) return uniformSize * sampleCount;

  let totalSize = 0;
  for (let index = firstIndex; index < firstIndex + sampleCount; index++) {
    totalSize += readUint(payload, SIZES_OFFSET + index * 4, 4);
  }
  return totalSize;
}

function mapEntries<Entry>(
  { type, payload }: Box,
  entryLength: number,
  readEntry: (offset: number) => Entry,
): Entry[] {
  const entryCount = readUint(payload, ENTRY_COUNT_OFFSET, 4);
  if (ENTRIES_OFFSET + entryCount * entryLength > payload.length) {
    throw new MalformedDataError(`${type} entryCount ${entryCount} exceeds its box`);
  }
  return Array.from({ length: entryCount }, (_, index) =>
    readEntry(ENTRIES_OFFSET + index * entryLength),
  );
}
