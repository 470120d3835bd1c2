import { MAX_SKIPPED_KEYS } from '@/crypto/ratchet/skippedKeys';

import {
  BACKLOG_TIMEOUT_MS,
  createPairedClients,
  createTexts,
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForMessageCount,
  waitForOutgoingStatus,
} from '../support';
import { seedOutbox } from './seedOutbox';

const BACKLOG_SIZE = 5_000;
const ENVELOPE_LIFETIME_MS = 30 * 24 * 60 * 60_000;

const relay = setUpSharedRelay();

/** Returns a pair whose joiner is offline, with `texts` waiting on the relay. */
async function createBacklog(texts: string[]) {
  const clients = await createPairedClients(relay);
  await clients.joiner.goOffline();
  await clients.initiator.goOffline();
  seedOutbox(clients.initiator, texts);
  await clients.initiator.goOnline();
  await waitForOutgoingStatus(clients.initiator, 'sent');
  return clients;
}

it(
  'keeps the order when a new envelope arrives during the replay of 5,000',
  async () => {
    const texts = createTexts(BACKLOG_SIZE);
    const { initiator, joiner } = await createBacklog(texts);
    // The sender's handling of 5,000 receipts is slow and does not affect the order.
    initiator.proxy.dropAll({ event: 'envelope:delivered' });

    await joiner.goOnline();
    await sendTexts(initiator, ['newest']);
    await waitForMessageCount(joiner, BACKLOG_SIZE + 1);

    expect(readMessageColumn(joiner, 'body')).toEqual([...texts, 'newest']);
  },
  BACKLOG_TIMEOUT_MS,
);

it(
  'decrypts a retried message after more than MAX_SKIPPED_KEYS envelopes have expired',
  async () => {
    const { initiator, joiner } = await createBacklog(createTexts(MAX_SKIPPED_KEYS + 1));
    await relay.advanceClock(ENVELOPE_LIFETIME_MS);
    await waitForOutgoingStatus(initiator, 'failed');
    const [firstId = ''] = readMessageColumn(initiator, 'id');

    await initiator.conversation.sender.retryMessage(firstId);
    await joiner.goOnline();
    await waitForMessageCount(joiner, 1);

    expect(readMessageColumn(joiner, 'body')).toEqual(['message 0']);
  },
  BACKLOG_TIMEOUT_MS,
);

it('shows failed on reconnect when the sender was offline at expiry', async () => {
  const { initiator } = await createBacklog(['hi']);
  await initiator.goOffline();
  await relay.advanceClock(ENVELOPE_LIFETIME_MS);

  await initiator.goOnline();
  await waitForOutgoingStatus(initiator, 'delivered', 'failed');

  expect(readMessageColumn(initiator, 'status')).toEqual(['failed']);
});
