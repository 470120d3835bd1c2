import { and, eq, isNull, or, sql } from 'drizzle-orm';

import type { Database } from '../../shared/database/client.js';
import { attachments } from '../../shared/database/schema.js';

/** Attachments per expiry statement. Deleting one can write 100 MiB of WAL, which takes a second. */
export const EXPIRY_BATCH_SIZE = 4;

function matchUpload(senderDeviceId: string, attachmentId: string) {
  return and(eq(attachments.senderDeviceId, senderDeviceId), eq(attachments.id, attachmentId));
}

export async function findAttachmentStatus(
  database: Database,
  senderDeviceId: string,
  attachmentId: string,
): Promise<'missing' | 'unsent' | 'sent'> {
  const [attachment] = await database
    .select()
    .from(attachments)
    .where(matchUpload(senderDeviceId, attachmentId));
  if (!attachment) return 'missing';
  return attachment.envelopeId ? 'sent' : 'unsent';
}

export async function deleteUnsentAttachment(
  database: Database,
  senderDeviceId: string,
  attachmentId: string,
): Promise<void> {
  await database
    .delete(attachments)
    .where(and(matchUpload(senderDeviceId, attachmentId), isNull(attachments.envelopeId)));
}

/** Lists the attachments that are deleted with a device: those for it, and its unsent uploads. */
export function listDependentAttachments(
  database: Database,
  deviceId: string,
): Promise<(typeof attachments.$inferSelect)[]> {
  const { senderDeviceId, recipientDeviceId, envelopeId } = attachments;
  const isUnsentUpload = and(eq(senderDeviceId, deviceId), isNull(envelopeId));
  return database
    .select()
    .from(attachments)
    .where(or(eq(recipientDeviceId, deviceId), isUnsentUpload));
}

/** Covers the uploads from the device and those for it. */
export async function deleteUnsentAttachmentsByDevice(
  database: Database,
  deviceId: string,
): Promise<void> {
  const { senderDeviceId, recipientDeviceId, envelopeId } = attachments;
  const involvesDevice = or(eq(senderDeviceId, deviceId), eq(recipientDeviceId, deviceId));
  await database.delete(attachments).where(and(involvesDevice, isNull(envelopeId)));
}

/** Deletes unsent attachments that have no chunk newer than `cutoff`, and returns their count. */
export async function deleteAbandonedAttachments(
  database: Database,
  cutoff: Date,
  limit: number,
): Promise<number> {
  const { rowCount } = await database.execute(sql`
    delete from attachments where (recipient_device_id, id) in (
      select recipient_device_id, id from attachments
      where envelope_id is null and not exists (
        select from attachment_chunks chunks
        where chunks.recipient_device_id = attachments.recipient_device_id
          and chunks.attachment_id = attachments.id
          and chunks.uploaded_at > ${cutoff}
      )
      limit ${limit}
      for update skip locked
    )
  `);
  return rowCount ?? 0;
}
