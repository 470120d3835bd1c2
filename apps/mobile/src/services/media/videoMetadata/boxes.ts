import { MalformedDataError } from '@/crypto';

// MP4 and QuickTime files are trees of boxes: a 32-bit size, a four-character type, then a payload.
export const HEADER_LENGTH = 8;
export const LARGE_HEADER_LENGTH = 16;

const MAX_SIBLING_COUNT = 256;
const SIZE_EXTENDS_TO_END = 0;
const SIZE_IS_64_BIT = 1;
const TYPE_OFFSET = 4;
const FREE_TYPE = Uint8Array.from('free', (character) => character.charCodeAt(0));

export interface BoxHeader {
  type: string;
  headerLength: number;
  /** Includes the header. */
  size: number;
}

/** `header` and `payload` are views of the parsed buffer, so writing to them changes it. */
export interface Box {
  type: string;
  header: Uint8Array;
  payload: Uint8Array;
}

export function readUint(bytes: Uint8Array, offset: number, length: 1 | 2 | 4 | 8): number {
  return readField(bytes, offset, length).reduce((value, byte) => value * 256 + byte, 0);
}

export function readType(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...readField(bytes, offset, 4));
}

/** Returns null unless `bytes` starts with the header of a box that fits in `availableLength`. */
export function parseBoxHeader(bytes: Uint8Array, availableLength: number): BoxHeader | null {
  if (bytes.length < HEADER_LENGTH) return null;
  let size = readUint(bytes, 0, 4);
  const headerLength = size === SIZE_IS_64_BIT ? LARGE_HEADER_LENGTH : HEADER_LENGTH;
  if (bytes.length < headerLength) return null;

  if (size === SIZE_IS_64_BIT) size = readUint(bytes, HEADER_LENGTH, 8);
  else if (size === SIZE_EXTENDS_TO_END) size = availableLength;

  if (size < headerLength || size > availableLength) return null;
  return { type: readType(bytes, TYPE_OFFSET), headerLength, size };
}

/** Parses consecutive boxes. `padding` is a remainder too short for one, which QuickTime permits. */
export function parseBoxes(bytes: Uint8Array): { boxes: Box[]; padding: Uint8Array } {
  const boxes: Box[] = [];
  let remainder = bytes;
  while (remainder.length >= HEADER_LENGTH) {
    const header = parseBoxHeader(remainder, remainder.length);
    if (!header) {
      throw new MalformedDataError(`box size does not fit the remaining ${remainder.length} bytes`);
    }
    boxes.push({
      type: header.type,
      header: remainder.subarray(0, header.headerLength),
      payload: remainder.subarray(header.headerLength, header.size),
    });
    checkBoxCount(boxes.length);
    remainder = remainder.subarray(header.size);
  }
  return { boxes, padding: remainder };
}

/** Bounds the work on a file that consists of very many small boxes. */
export function checkBoxCount(boxCount: number): void {
  if (boxCount > MAX_SIBLING_COUNT) {
    throw new MalformedDataError(`boxCount exceeds MAX_SIBLING_COUNT ${MAX_SIBLING_COUNT}`);
  }
}

/** Returns the first child of `parent` that has one of `types`. */
export function getChildBox(parent: Box, ...types: string[]): Box {
  const child = parseBoxes(parent.payload).boxes.find(({ type }) => types.includes(type));
  if (!child) throw new MalformedDataError(`${parent.type} box has no ${types.join(' or ')} box`);
  return child;
}

/** Changes the type in `header` to `free`, which every player skips. */
export function setFreeType(header: Uint8Array): void {
  header.set(FREE_TYPE, TYPE_OFFSET);
}

function readField(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  if (offset + length > bytes.length) {
    throw new MalformedDataError(`field at offset ${offset} exceeds box length ${bytes.length}`);
  }
  return bytes.subarray(offset, offset + length);
}
