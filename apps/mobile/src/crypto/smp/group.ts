import { mulAddUnsafe } from '@noble/curves/abstract/curve.js';
import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE, numberToBytesLE } from '@noble/curves/utils.js';
import { randomBytes } from '@noble/hashes/utils.js';

import { MalformedDataError, rethrowAsMalformed } from '../errors';
import type { Codec } from '../primitives/codec';
import { concatLengthPrefixed, encodeLabel } from '../primitives/kdf';

/** An element of ristretto255. The group has prime order, so there are no small subgroups. */
export type Point = InstanceType<typeof ristretto255.Point>;

const ELEMENT_LENGTH = 32;

// noble builds the generator's table on first use, and the KEM's X25519 shares it. A pairing has
// about ten such multiplications, too few to amortize the table for the default window size of 6.
const GENERATOR_WINDOW_SIZE = 3;

export const G: Point = ristretto255.Point.BASE.precompute(GENERATOR_WINDOW_SIZE);

/** Integers modulo the group order q. */
export const scalarField = ristretto255.Point.Fn;

/** Reduces 512 random bits, which makes the modulo bias negligible. */
export function generateScalar(): bigint {
  return scalarField.create(bytesToNumberLE(randomBytes(64)));
}

export function hashToScalar(label: string, inputs: Uint8Array[]): bigint {
  return ristretto255_hasher.hashToScalar(concatLengthPrefixed(inputs), {
    DST: encodeLabel(label),
  });
}

/** Returns the sum of `points[i] * publicScalars[i]` in variable time. Never pass a secret scalar. */
export function sumPublicProducts(points: Point[], publicScalars: bigint[]): Point {
  return mulAddUnsafe(ristretto255.Point, points, publicScalars);
}

export const pointCodec: Codec<Point> = {
  length: ELEMENT_LENGTH,
  encode: (point) => point.toBytes(),
  decode(bytes) {
    const point = rethrowAsMalformed('point is not a canonical ristretto255 encoding', () =>
      ristretto255.Point.fromBytes(bytes),
    );
    // The identity has a valid encoding. As G2a or G2b it cancels both secrets, so any two match.
    if (point.is0()) {
      throw new MalformedDataError('point is the identity element');
    }
    return point;
  },
};

export const scalarCodec: Codec<bigint> = {
  length: ELEMENT_LENGTH,
  encode: (scalar) => numberToBytesLE(scalar, ELEMENT_LENGTH),
  decode(bytes) {
    const scalar = bytesToNumberLE(bytes);
    if (scalar >= scalarField.ORDER) {
      throw new MalformedDataError('scalar is not below the group order');
    }
    return scalar;
  },
};
