import { to as copyTo } from 'pg-copy-streams';

import type { PooledDatabase } from './client.js';

/** In binary COPY output: the file header (19), the row's field count (2) and the field length (4). */
const PREFIX_LENGTH = 25;
const TRAILER_LENGTH = 2;

/**
 * Runs a query for at most one non-null bytea value. pg would receive an ordinary result as
 * hexadecimal text, and decoding that dominates a download. COPY takes no parameters, so the caller
 * escapes the values in `query`.
 */
export async function selectBinaryValue(
  database: PooledDatabase,
  query: string,
): Promise<Buffer | undefined> {
  const client = await database.$client.connect();
  try {
    const stream = client.query(copyTo(`copy (${query}) to stdout (format binary)`));
    const output = Buffer.concat((await stream.toArray()) as Buffer[]);
    client.release();
    return output.length > PREFIX_LENGTH
      ? output.subarray(PREFIX_LENGTH, -TRAILER_LENGTH)
      : undefined;
  } catch (error) {
    // A fatal error arrives before the connection closes, so the pool would reuse this client.
    client.release(true);
    throw error;
  }
}
