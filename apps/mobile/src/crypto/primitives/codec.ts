import { concatBytes, createView } from '@noble/hashes/utils.js';

import { MalformedDataError } from '../errors';

/** A fixed-length binary encoding. `decode` throws MalformedDataError on invalid input. */
export interface Codec<T> {
  length: number;
  encode(value: T): Uint8Array;
  decode(bytes: Uint8Array): T;
}

export function assertLength(name: string, bytes: Uint8Array, expectedLength: number): void {
  if (bytes.length !== expectedLength) {
    throw new MalformedDataError(`${name} length is ${bytes.length}, expected ${expectedLength}`);
  }
}

export function createBytesCodec(length: number): Codec<Uint8Array> {
  const copyField = (bytes: Uint8Array) => {
    assertLength('field', bytes, length);
    return new Uint8Array(bytes);
  };
  return { length, encode: copyField, decode: copyField };
}

/** Big-endian. */
export const uint32Codec: Codec<number> = {
  length: 4,
  encode(value) {
    const bytes = new Uint8Array(4);
    createView(bytes).setUint32(0, value);
    return bytes;
  },
  decode(bytes) {
    assertLength('uint32', bytes, 4);
    return createView(bytes).getUint32(0);
  },
};

/** Concatenates `fields` in declaration order, with no separators. */
export function createStructCodec<T>(fields: { [Name in keyof T]: Codec<T[Name]> }): Codec<T> {
  const names = Object.keys(fields) as (keyof T)[];
  const length = names.reduce((sum, name) => sum + fields[name].length, 0);
  return {
    length,
    encode: (value) => concatBytes(...names.map((name) => fields[name].encode(value[name]))),
    decode(bytes) {
      assertLength('struct', bytes, length);
      const value: Partial<T> = {};
      let offset = 0;
      for (const name of names) {
        const field = fields[name];
        value[name] = field.decode(bytes.subarray(offset, offset + field.length));
        offset += field.length;
      }
      return value as T;
    },
  };
}
