import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ByteReader } from '@/platform';

import { removeVideoMetadata } from '..';

export const FIXTURE_NAMES = ['android.mp4', 'iphone.mov', 'xmp.mp4', 'subtitles.mp4'] as const;
type FixtureName = (typeof FIXTURE_NAMES)[number];

// fixtures/generate.sh writes these values to every fixture.
export const LOCATION = '+48.8584+002.2945/';
export const DEVICE_MODEL = 'TestPhone';
export const CREATION_TIME = encodeUint32(
  (Date.parse('2024-05-06T07:08:09Z') - Date.parse('1904-01-01T00:00:00Z')) / 1000,
);

export function readFixture(name: FixtureName | 'samples.csv'): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures', name));
}

/** Returns the parts of `file` at which ffprobe found the video and audio samples of `name`. */
export function readSamples(file: Buffer, name: FixtureName): Buffer[] {
  const rows = readFixture('samples.csv').toString().trim().split('\n');
  return rows
    .map((row) => row.split(','))
    .filter(([fixtureName]) => fixtureName === name)
    .map(([, offset, size]) => file.subarray(Number(offset), Number(offset) + Number(size)));
}

export function createReader(file: Uint8Array): ByteReader {
  return {
    size: file.length,
    readBytes: async (offset, length) => file.subarray(offset, offset + length),
  };
}

export async function sanitizeFile(file: Uint8Array, readLength = file.length): Promise<Buffer> {
  const reader = await removeVideoMetadata(createReader(file));
  const parts: Uint8Array[] = [];
  for (let offset = 0; offset < reader.size; offset += readLength) {
    parts.push(await reader.readBytes(offset, readLength));
  }
  return Buffer.concat(parts);
}

export function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

export function createBox(type: string, payload: string | Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type, 'latin1'), Buffer.from(payload)]);
  return Buffer.concat([encodeUint32(body.length + 4), body]);
}

/** Finds the first box of `type` from `fromOffset` by text search, independently of the parser. */
export function findBox(
  file: Buffer,
  type: string,
  fromOffset = 0,
): { start: number; end: number } {
  const start = file.indexOf(type, fromOffset) - 4;
  return { start, end: start + file.readUInt32BE(start) };
}

/**
 * Returns subtitles.mp4 with the box at `boxPath`, such as `moov/trak`, replaced and its ancestors
 * resized. That fixture ends with moov, so no sample moves.
 */
export function replaceBox(
  boxPath: string,
  createReplacement: (payload: Buffer) => Buffer,
): Buffer {
  const file = readFixture('subtitles.mp4');
  let box = { start: 0, end: file.length };
  const pathBoxes = boxPath.split('/').map((type) => (box = findBox(file, type, box.start)));

  const replacement = createReplacement(file.subarray(box.start + 8, box.end));
  const sizeChange = replacement.length - (box.end - box.start);
  pathBoxes.forEach(({ start, end }) => file.writeUInt32BE(end - start + sizeChange, start));
  return Buffer.concat([file.subarray(0, box.start), replacement, file.subarray(box.end)]);
}

export function appendToBox(boxPath: string, bytes: Buffer): Buffer {
  return replaceBox(boxPath, (payload) =>
    createBox(path.posix.basename(boxPath), Buffer.concat([payload, bytes])),
  );
}
