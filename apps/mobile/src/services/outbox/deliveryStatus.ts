import { uniqBy } from 'es-toolkit';
import { v4 as generateUuid } from 'uuid';

import type { OutboxEntry, Repositories } from '@/storage';

import { isResentAutomatically } from './envelopeRouting';

// A status changes only through the message's outbox entry, and a receipt deletes that entry.
// A late acceptance or a repeated receipt therefore changes nothing, and `delivered` is final.

/** A year of expiries. The bound also ends the loop if the peer rejects the payload every time. */
const MAX_RESEND_COUNT = 12;

export interface Receipt {
  envelopeId: string;
  status: 'delivered' | 'failed';
}

/** A silent entry only changes its message, so it has no effect on the status. */
function getCarriedMessageIds(entries: OutboxEntry[]): string[] {
  return entries.flatMap(({ messageId, isSilent }) => (messageId && !isSilent ? [messageId] : []));
}

export async function recordAcceptances(
  { outbox, messages }: Repositories,
  envelopeIds: string[],
  now: number,
): Promise<void> {
  const entries = await outbox.markAccepted(envelopeIds, now);
  await messages.updateStatuses(getCarriedMessageIds(entries), { status: 'sent' });
}

export async function recordReceipts(
  repositories: Repositories,
  receipts: Receipt[],
  now: number,
): Promise<void> {
  const firstReceipts = uniqBy(receipts, ({ envelopeId }) => envelopeId);
  const getEnvelopeIds = (status: Receipt['status']) =>
    firstReceipts
      .filter((receipt) => receipt.status === status)
      .map(({ envelopeId }) => envelopeId);
  await recordFailures(repositories, getEnvelopeIds('failed'));
  await recordDeliveries(repositories, getEnvelopeIds('delivered'), now);
}

export async function recordFailures(
  repositories: Repositories,
  envelopeIds: string[],
): Promise<void> {
  const entries = await repositories.outbox.deleteMany(envelopeIds);
  await repositories.messages.updateStatuses(getCarriedMessageIds(entries), { status: 'failed' });
  for (const entry of entries.filter(isResentAutomatically)) await resendEntry(repositories, entry);
}

async function recordDeliveries(
  { outbox, messages }: Repositories,
  envelopeIds: string[],
  deliveredAt: number,
): Promise<void> {
  const messageIds = getCarriedMessageIds(await outbox.deleteMany(envelopeIds));
  const deliveredMessages = await messages.updateStatuses(messageIds, {
    status: 'delivered',
    deliveredAt,
  });
  for (const { id, lifetimeMs } of deliveredMessages) {
    if (lifetimeMs) await messages.update(id, { expiresAt: deliveredAt + lifetimeMs });
  }
}

/** Queues the payload in a new envelope. `payload` is null if its message was deleted meanwhile. */
async function resendEntry({ outbox }: Repositories, entry: OutboxEntry): Promise<void> {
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
