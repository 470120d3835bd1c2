import type { Repositories } from '@/storage';

// A status changes only through the message's outbox entry, and a receipt deletes that entry.
// A late acceptance or a repeated receipt therefore changes nothing, and `delivered` is final.

export interface Receipt {
  envelopeId: string;
  status: 'delivered' | 'failed';
}

export async function recordAcceptance(
  { outbox, messages }: Repositories,
  envelopeId: string,
  now: number,
): Promise<void> {
  const entry = await outbox.markAccepted(envelopeId, now);
  if (entry?.messageId) await messages.update(entry.messageId, { status: 'sent' });
}

export async function recordReceipt(
  { outbox, messages }: Repositories,
  { envelopeId, status }: Receipt,
  now: number,
): Promise<void> {
  const entry = await outbox.delete(envelopeId);
  if (!entry?.messageId) return;
  await messages.update(entry.messageId, {
    status,
    deliveredAt: status === 'delivered' ? now : null,
  });
}
