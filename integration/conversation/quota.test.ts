import { QUOTA_RETRY_DELAY_MS } from '@/services/outbox/DeferredEnvelopes';

import {
  countRelayChunks,
  createMediaClients,
  expectPolledValue,
  sendFiles,
} from '../media/helpers';
import { createPhoto, MEBIBYTE } from '../media/sampleFiles';
import {
  createPairedClients,
  readMessageColumn,
  setUpDedicatedRelay,
  waitForOutgoingStatus,
} from '../support';
import { getUnpairStatus, waitForUnpairStatus } from '../unpair/helpers';
import { findMessage, queueText, waitForEmptyQueues } from './helpers';

const QUOTA_BYTES = 3 * MEBIBYTE;

const relay = setUpDedicatedRelay({
  environment: { MAX_PENDING_ENVELOPES: '1', MAX_PENDING_BYTES: String(QUOTA_BYTES) },
});

/** One text fills the offline recipient's quota, so the relay has refused its edit. */
async function createRefusedEdit() {
  const { initiator: sender, joiner: recipient } = await createPairedClients(relay);
  await recipient.goOffline();
  const messageId = await queueText(sender, 'original');
  await waitForOutgoingStatus(sender, 'sent');
  await sender.conversation.actions.editText(messageId, 'edited');
  await sender.conversation.waitUntilSent();
  return { sender, recipient, messageId };
}

describe('an edit refused with quota_exceeded', () => {
  it('is not resent at once', async () => {
    const { sender } = await createRefusedEdit();

    expect(sender.proxy.findPackets({ payload: { error: 'quota_exceeded' } })).toHaveLength(1);
  });

  it('is delivered after the quota is free again', async () => {
    const { sender, recipient, messageId } = await createRefusedEdit();
    await recipient.goOnline();
    await waitForOutgoingStatus(sender, 'delivered');

    sender.device.clock.advance(QUOTA_RETRY_DELAY_MS);
    await waitForEmptyQueues(sender);

    expect(await findMessage(recipient, messageId)).toMatchObject({ body: 'edited' });
  });

  it('does not block an unpair request', async () => {
    const { sender, recipient } = await createRefusedEdit();

    await sender.conversation.unpair.requestUnpair();
    await sender.conversation.waitUntilSent();
    await sender.goOffline();
    await recipient.goOnline();
    await waitForUnpairStatus(recipient, 'incoming');

    expect(getUnpairStatus(recipient)).toBe('incoming');
  });
});

describe('a photo whose envelope is refused with quota_exceeded', () => {
  it('has its chunks deleted from the relay', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    await recipient.goOffline();
    await queueText(sender, 'fills the quota');

    await sendFiles(sender, [createPhoto()]);
    await waitForOutgoingStatus(sender, 'sent', 'failed');

    await expectPolledValue(() => countRelayChunks(relay, recipient), 0);
  });
});

it("releases the relay's quota when an upload exceeds it", async () => {
  const { sender, recipient } = await createMediaClients(relay);

  await sendFiles(sender, [createPhoto(2 * QUOTA_BYTES)]);
  await waitForOutgoingStatus(sender, 'failed');
  await sendFiles(sender, [createPhoto()], 'the smaller photo');
  await waitForOutgoingStatus(sender, 'failed', 'delivered');

  expect(readMessageColumn(recipient, 'body')).toEqual(['the smaller photo']);
});
