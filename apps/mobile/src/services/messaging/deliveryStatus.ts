import { v4 as generateUuid } from 'uuid';

import type { OutboxEntry, Repositories } from '@/storage';

// A status changes only through the message's outbox entry, and a receipt deletes that entry.
// A late acceptance or a repeated receipt therefore changes nothing, and `delivered` is final.

/** A year of expiries. The bound also ends the loop if the peer rejects the payload every time. */
const MAX_RESEND_COUNT = 12;

export interface Receipt {
  envelopeId: string;
  status: 'delivered' | 'failed';
}

export async function recordAcceptance(
  { outbox, messages }: Repositories,
  envelopeId: string,
  now: number,
): Promise<void> {
  const entry = await outbox.update(envelopeId, { acceptedAt: now });
  if (entry?.messageId && !entry.isSilent)
    await messages.update(entry.messageId, { status: 'sent' });
}

export async function recordReceipt(
  repositories: Repositories,
  { envelopeId, status }: Receipt,
  now: number,
): Promise<void> {
  const { outbox, messages } = repositories;
  const entry = await outbox.delete(envelopeId);
  if (entry?.isSilent && status === 'failed') await resendSilentEntry(repositories, entry);
  if (!entry?.messageId || entry.isSilent) return;

  const deliveredAt = status === 'delivered' ? now : null;
  const message = await messages.update(entry.messageId, { status, deliveredAt });
  if (deliveredAt !== null && message?.lifetimeMs) {
    await messages.update(message.id, { expiresAt: deliveredAt + message.lifetimeMs });
  }
}

/** A silent payload has no retry button, so it goes out again in a new envelope. */
async function resendSilentEntry({ outbox }: Repositories, entry: OutboxEntry): Promise<void> {
  const { eventName, messageId, isSilent, payload, resendCount } = entry;
  if (payload === null || resendCount >= MAX_RESEND_COUNT) return;
  await outbox.insert({
    envelopeId: generateUuid(),
    eventName,
    messageId,
    isSilent,
    payload,
    resendCount: resendCount + 1,
  });
}
