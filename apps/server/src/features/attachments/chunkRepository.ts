import { and, eq, sql } from 'drizzle-orm';

import type { ChunkParams } from '../../contract/attachments.js';
import type { Database } from '../../shared/database/client.js';
import { attachmentChunks, attachments } from '../../shared/database/schema.js';

type ChunkUpload = typeof attachmentChunks.$inferSelect & { senderDeviceId: string };

/**
 * Stores a chunk, and its attachment's row if that is missing, in one statement. Returns false if
 * the recipient's chunks would exceed `quotaBytes`, or an envelope names the attachment.
 *
 * Concurrent uploads do not wait for each other, so they can exceed `quotaBytes` by one chunk per
 * pool connection.
 */
export async function upsertChunk(
  database: Database,
  {
    senderDeviceId,
    recipientDeviceId,
    attachmentId,
    chunkIndex,
    ciphertext,
    uploadedAt,
  }: ChunkUpload,
  quotaBytes: number,
): Promise<boolean> {
  // octet_length reads the size from the TOAST pointer, without fetching the value.
  const otherChunkBytes = sql`(
    select coalesce(sum(octet_length(ciphertext)), 0) from attachment_chunks
    where recipient_device_id = ${recipientDeviceId}
      and not (attachment_id = ${attachmentId} and chunk_index = ${chunkIndex})
  )`;
  const isSent = sql`exists (
    select from attachments
    where recipient_device_id = ${recipientDeviceId} and id = ${attachmentId}
      and envelope_id is not null
  )`;
  const { rowCount } = await database.execute(sql`
    with allowed as (
      select where not ${isSent} and ${otherChunkBytes} + ${ciphertext.length} <= ${quotaBytes}
    ), attachment as (
      insert into attachments (id, sender_device_id, recipient_device_id)
      select ${attachmentId}, ${senderDeviceId}, ${recipientDeviceId} from allowed
      on conflict do nothing
    )
    insert into attachment_chunks (
      recipient_device_id, attachment_id, chunk_index, ciphertext, uploaded_at
    )
    select ${recipientDeviceId}, ${attachmentId}, ${chunkIndex}, ${ciphertext}, ${uploadedAt}
    from allowed
    on conflict (recipient_device_id, attachment_id, chunk_index)
    do update set ciphertext = excluded.ciphertext, uploaded_at = excluded.uploaded_at
  `);
  return rowCount === 1;
}

export async function findChunkCiphertext(
  database: Database,
  recipientDeviceId: string,
  { attachmentId, chunkIndex }: ChunkParams,
): Promise<Buffer | undefined> {
  const [chunk] = await database
    .select({ ciphertext: attachmentChunks.ciphertext })
    .from(attachmentChunks)
    .where(
      and(
        eq(attachmentChunks.recipientDeviceId, recipientDeviceId),
        eq(attachmentChunks.attachmentId, attachmentId),
        eq(attachmentChunks.chunkIndex, chunkIndex),
      ),
    );
  return chunk?.ciphertext;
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
