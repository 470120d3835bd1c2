import { and, eq } from 'drizzle-orm';
import pg from 'pg';

import type { ChunkParams } from '../../contract/attachments.js';
import { selectBinaryValue } from '../../shared/database/binaryValue.js';
import type { Database, PooledDatabase } from '../../shared/database/client.js';
import { attachmentChunks, attachments } from '../../shared/database/schema.js';

type ChunkUpload = typeof attachmentChunks.$inferSelect & { senderDeviceId: string };

/**
 * Stores a chunk, and its attachment's row if that is missing, in one statement. Returns false if
 * the recipient's pending bytes would exceed `quotaBytes`, or an envelope names the attachment.
 *
 * Concurrent uploads do not wait for each other, so they can exceed `quotaBytes` by one chunk per
 * pool connection.
 */
export async function upsertChunk(
  database: PooledDatabase,
  chunk: ChunkUpload,
  quotaBytes: number,
): Promise<boolean> {
  const { rowCount } = await database.$client.query({
    name: 'upsert_chunk',
    // octet_length reads the size from the TOAST pointer, without fetching the value.
    text: `
      with upload as not materialized (
        select $1::uuid as sender_id, $2::uuid as recipient_id, $3::uuid as attachment_id,
          $4::smallint as chunk_index, $5::bytea as ciphertext, $6::timestamptz as uploaded_at,
          $7::bigint as quota_bytes
      ), allowed as (
        select upload.* from upload
        where not exists (
          select from attachments
          where recipient_device_id = upload.recipient_id and id = upload.attachment_id
            and envelope_id is not null
        ) and upload.quota_bytes >= octet_length(upload.ciphertext) + (
          select pending_bytes from devices where id = upload.recipient_id
        ) - coalesce((
          select octet_length(replaced.ciphertext) from attachment_chunks replaced
          where (replaced.recipient_device_id, replaced.attachment_id, replaced.chunk_index)
            = (upload.recipient_id, upload.attachment_id, upload.chunk_index)
        ), 0)
      ), attachment as (
        insert into attachments (id, sender_device_id, recipient_device_id)
        select attachment_id, sender_id, recipient_id from allowed
        on conflict do nothing
      )
      insert into attachment_chunks (
        recipient_device_id, attachment_id, chunk_index, ciphertext, uploaded_at
      )
      select recipient_id, attachment_id, chunk_index, ciphertext, uploaded_at from allowed
      on conflict (recipient_device_id, attachment_id, chunk_index)
      do update set ciphertext = excluded.ciphertext, uploaded_at = excluded.uploaded_at`,
    values: [
      chunk.senderDeviceId,
      chunk.recipientDeviceId,
      chunk.attachmentId,
      chunk.chunkIndex,
      chunk.ciphertext,
      chunk.uploadedAt,
      quotaBytes,
    ],
  });
  return rowCount === 1;
}

export function findChunkCiphertext(
  database: PooledDatabase,
  recipientDeviceId: string,
  { attachmentId, chunkIndex }: ChunkParams,
): Promise<Buffer | undefined> {
  return selectBinaryValue(
    database,
    `select ciphertext from attachment_chunks
     where recipient_device_id = ${pg.escapeLiteral(recipientDeviceId)}
       and attachment_id = ${pg.escapeLiteral(attachmentId)}
       and chunk_index = ${pg.escapeLiteral(String(chunkIndex))}`,
  );
}

export async function listChunkIndexes(
  database: Database,
  senderDeviceId: string,
  attachmentId: string,
): Promise<number[]> {
  const chunks = await database
    .select({ chunkIndex: attachmentChunks.chunkIndex })
    .from(attachments)
    .innerJoin(
      attachmentChunks,
      and(
        eq(attachmentChunks.recipientDeviceId, attachments.recipientDeviceId),
        eq(attachmentChunks.attachmentId, attachments.id),
      ),
    )
    .where(and(eq(attachments.senderDeviceId, senderDeviceId), eq(attachments.id, attachmentId)))
    .orderBy(attachmentChunks.chunkIndex);
  return chunks.map((chunk) => chunk.chunkIndex);
}
