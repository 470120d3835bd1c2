import { REQUEST_TIMEOUT_MS } from '@/relay';

import {
  countRoomEnvelopes,
  createPairedClients,
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForOutgoingStatus,
  waitUntil,
  type TestClient,
} from '../support';

const relay = setUpSharedRelay();

async function sendWithSecondCorrupted(sender: TestClient, recipient: TestClient): Promise<void> {
  await sendTexts(sender, ['first']);
  await waitForOutgoingStatus(sender, 'delivered');
  recipient.proxy.alterNext({ event: 'envelope:new' }, (payload) => ({
    ...payload,
    ciphertext: Buffer.alloc(400).toString('base64'),
  }));
  await sendTexts(sender, ['second', 'third']);
  await waitForOutgoingStatus(sender, 'delivered', 'failed');
}

it.each([
  ['initiator', 'request', 'envelope:send'],
  ['initiator', 'response', 'envelope:send'],
  ['joiner', 'event', 'envelope:new'],
  ['joiner', 'request', 'envelope:ack'],
  ['initiator', 'event', 'envelope:delivered'],
] as const)('delivers once when the %s loses the %s %s', async (role, kind, event) => {
  const clients = await createPairedClients(relay);
  const disconnected = clients[role].proxy.disconnectAtNext({ kind, event });

  await sendTexts(clients.initiator, ['hi']);
  await disconnected;
  await waitForOutgoingStatus(clients.initiator, 'delivered');
  await waitUntil(async () => (await countRoomEnvelopes(relay, clients.initiator)) === 0);

  expect(readMessageColumn(clients.joiner, 'body')).toEqual(['hi']);
});

it('does not reject an envelope that the relay delivers again', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  await sendTexts(initiator, ['hi']);
  await waitForOutgoingStatus(initiator, 'delivered');
  const envelope = await waitUntil(() => joiner.proxy.findPackets({ event: 'envelope:new' })[0]);

  joiner.proxy.injectEvent('envelope:new', envelope.payload);

  const filter = { kind: 'request', event: 'envelope:ack' } as const;
  const acknowledgement = await waitUntil(() => joiner.proxy.findPackets(filter)[1]);
  expect(acknowledgement.payload).not.toMatchObject({ isRejected: true });
});

it('repeats the same bytes when it resends an envelope', async () => {
  const { initiator } = await createPairedClients(relay);
  const filter = { kind: 'request', event: 'envelope:send' } as const;
  void initiator.proxy.disconnectAtNext(filter);

  await sendTexts(initiator, ['hi']);
  await waitForOutgoingStatus(initiator, 'delivered');

  const [first, second] = initiator.proxy.findPackets(filter);
  expect(second?.payload).toEqual(first?.payload);
});

it('replaces a half-open socket after the request timeout and sends', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  const lostRequest = initiator.proxy.holdNext({ event: 'envelope:send' });
  await sendTexts(initiator, ['hi']);
  await lostRequest;
  initiator.proxy.simulateHalfOpen();

  initiator.device.clock.advance(REQUEST_TIMEOUT_MS);
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual(['hi']);
});

it('shows a message as failed when the relay refuses its envelope', async () => {
  const { initiator } = await createPairedClients(relay);
  initiator.proxy.alterNext({ event: 'envelope:send' }, (payload) => ({ ...payload, nonce: '' }));

  await sendTexts(initiator, ['hi']);
  await waitForOutgoingStatus(initiator, 'delivered', 'failed');

  expect(readMessageColumn(initiator, 'status')).toEqual(['failed']);
});

it('fails only the corrupt envelope of three', async () => {
  const { initiator, joiner } = await createPairedClients(relay);

  await sendWithSecondCorrupted(initiator, joiner);

  expect(readMessageColumn(joiner, 'body')).toEqual(['first', 'third']);
  expect(readMessageColumn(initiator, 'status')).toEqual(['delivered', 'failed', 'delivered']);
});

it('delivers a failed message on retry', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  await sendWithSecondCorrupted(initiator, joiner);
  const [, failedId = ''] = readMessageColumn(initiator, 'id');

  await initiator.conversation.sender.retryMessage(failedId);
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual(['first', 'third', 'second']);
});

it('adds no row when a message that had arrived is retried', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  joiner.proxy.alterNext({ event: 'envelope:ack' }, (payload) => ({
    ...payload,
    isRejected: true,
  }));
  await sendTexts(initiator, ['hi']);
  await waitForOutgoingStatus(initiator, 'failed');
  const [messageId = ''] = readMessageColumn(initiator, 'id');

  await initiator.conversation.sender.retryMessage(messageId);
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual(['hi']);
});

it('ignores a malformed event from the relay', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  joiner.proxy.injectEvent('envelope:new', { id: 7, ciphertext: null });

  await sendTexts(initiator, ['hi']);
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual(['hi']);
});
