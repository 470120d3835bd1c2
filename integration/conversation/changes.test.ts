import { createMediaClients, createStalledUpload, loadTimelineMessages } from '../media/helpers';
import {
  countRoomEnvelopes,
  readMessageColumn,
  setUpSharedRelay,
  waitUntil,
  type TestClient,
} from '../support';
import {
  countSentEnvelopes,
  deliverText,
  ENVELOPE_EXPIRY_MS,
  findMessage,
  queueText,
  sendFailedText,
  waitForEmptyQueues,
} from './helpers';

const relay = setUpSharedRelay();

const EDIT = {
  name: 'an edit',
  applyChange: ({ conversation }: TestClient, id: string) =>
    conversation.actions.editText(id, 'edited'),
  expected: { body: 'edited', textRevision: 1 },
};
const DELETION = {
  name: 'a deletion',
  applyChange: ({ conversation }: TestClient, id: string) => conversation.actions.deleteForBoth(id),
  expected: { kind: 'deleted', body: null },
};
const REACTION = {
  name: 'a reaction',
  applyChange: ({ conversation }: TestClient, id: string) =>
    conversation.actions.setReaction(id, '❤️'),
  expected: { peerReaction: '❤️', ownReaction: null },
};
const UNCHANGED_MESSAGE = { kind: 'text', body: 'original', textRevision: 0 };

async function createDeliveredText() {
  const clients = await createMediaClients(relay);
  return { ...clients, messageId: await deliverText(clients.sender, 'original') };
}

describe.each([EDIT, DELETION, REACTION])('$name', ({ applyChange, expected }) => {
  it('made offline reaches the peer after a relaunch', async () => {
    const { sender, recipient, messageId } = await createDeliveredText();
    await sender.goOffline();
    await applyChange(sender, messageId);

    await sender.relaunch();
    await sender.goOnline();
    await waitForEmptyQueues(sender);

    expect(await findMessage(recipient, messageId)).toMatchObject(expected);
  });

  it('is resent after its envelope expires on the relay', async () => {
    const { sender, recipient, messageId } = await createDeliveredText();
    await recipient.goOffline();
    await applyChange(sender, messageId);
    await waitUntil(async () => (await countRoomEnvelopes(relay, sender)) === 1);

    await relay.advanceClock(ENVELOPE_EXPIRY_MS);
    await waitUntil(() => sender.proxy.findPackets({ event: 'envelope:failed' })[0]);
    await recipient.goOnline();
    await waitForEmptyQueues(sender);

    expect(await findMessage(recipient, messageId)).toMatchObject(expected);
  });
});

describe.each([EDIT, DELETION])("$name of the other person's message", ({ applyChange }) => {
  it('is not applied locally', async () => {
    const { recipient, messageId } = await createDeliveredText();

    await applyChange(recipient, messageId);

    expect(await findMessage(recipient, messageId)).toMatchObject(UNCHANGED_MESSAGE);
  });

  it('is ignored by the author when a modified app sends it', async () => {
    const { sender: author, recipient: peer, messageId } = await createDeliveredText();
    const peerMessageId = await deliverText(peer, 'original');
    await peer.goOffline();
    await applyChange(peer, peerMessageId);

    // The outbox encrypts on connection, so the altered payload is sent under the real keys.
    const sql = 'UPDATE outbox SET payload = replace(payload, ?, ?) RETURNING payload';
    const alteredPayloads = peer.device.queryDatabase(sql, [peerMessageId, messageId]);
    await peer.goOnline();
    await waitForEmptyQueues(peer);

    expect(alteredPayloads).toEqual([[expect.stringContaining(messageId)]]);
    expect(await loadTimelineMessages(author)).toMatchObject([
      UNCHANGED_MESSAGE,
      UNCHANGED_MESSAGE,
    ]);
  });
});

describe('two changes that the relay reorders', () => {
  async function deliverReordered(
    { sender, recipient }: { sender: TestClient; recipient: TestClient },
    applyChange: (value: string) => Promise<void>,
    [firstValue, secondValue]: [string, string],
  ): Promise<void> {
    const pendingEnvelope = recipient.proxy.holdNext({ event: 'envelope:new' });
    await applyChange(firstValue);
    const firstEnvelope = await pendingEnvelope;
    const pendingReceipt = sender.proxy.holdNext({ event: 'envelope:delivered' });
    await applyChange(secondValue);
    (await pendingReceipt).release();
    firstEnvelope.release();
    await deliverText(sender, 'follows both changes');
  }

  it('keep the later edit', async () => {
    const { messageId, ...clients } = await createDeliveredText();
    const { actions } = clients.sender.conversation;

    await deliverReordered(clients, (text) => actions.editText(messageId, text), ['one', 'two']);

    expect(await findMessage(clients.recipient, messageId)).toMatchObject({ body: 'two' });
  });

  it('keep the later reaction', async () => {
    const { messageId, ...clients } = await createDeliveredText();
    const { actions } = clients.sender.conversation;

    await deliverReordered(clients, (emoji) => actions.setReaction(messageId, emoji), ['👍', '🎉']);

    expect(await findMessage(clients.recipient, messageId)).toMatchObject({ peerReaction: '🎉' });
  });
});

describe('a failed message', () => {
  it('is retried with its edited text', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const messageId = await sendFailedText(sender, recipient, 'original');

    await sender.conversation.actions.editText(messageId, 'edited');
    await sender.conversation.sender.retryMessage(messageId);
    await waitForEmptyQueues(sender);

    expect(readMessageColumn(recipient, 'body')).toEqual(['edited']);
  });

  it("is retried with its author's reaction", async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const messageId = await sendFailedText(sender, recipient, 'original');

    await sender.conversation.actions.setReaction(messageId, '❤️');
    await sender.conversation.sender.retryMessage(messageId);
    await waitForEmptyQueues(sender);

    expect(await findMessage(recipient, messageId)).toMatchObject({ peerReaction: '❤️' });
  });
});

describe('an unsent message', () => {
  async function createUnsentText() {
    const clients = await createMediaClients(relay);
    await clients.sender.goOffline();
    return { ...clients, messageId: await queueText(clients.sender, 'original') };
  }

  it('leaves in one envelope, with its edited text', async () => {
    const { sender, recipient, messageId } = await createUnsentText();

    await sender.conversation.actions.editText(messageId, 'edited');
    await sender.goOnline();
    await waitForEmptyQueues(sender);

    expect(readMessageColumn(recipient, 'body')).toEqual(['edited']);
    expect(countSentEnvelopes(sender)).toBe(1);
  });

  it('keeps its position when it is edited', async () => {
    const { sender, recipient, messageId } = await createUnsentText();
    await queueText(sender, 'second');

    await sender.conversation.actions.editText(messageId, 'edited');
    await sender.goOnline();
    await waitForEmptyQueues(sender);

    expect(readMessageColumn(recipient, 'body')).toEqual(['edited', 'second']);
  });

  it('arrives with a reaction that was set during its upload', async () => {
    const { sender, recipient, messageId } = await createStalledUpload(relay);

    await sender.conversation.actions.setReaction(messageId, '❤️');
    sender.proxy.chunks.clearFault();
    await waitForEmptyQueues(sender);

    expect(await findMessage(recipient, messageId)).toMatchObject({ peerReaction: '❤️' });
  });
});

it('keeps a star on the phone that set it', async () => {
  const { recipient, messageId } = await createDeliveredText();

  await recipient.conversation.actions.setStarred(messageId, true);
  await waitForEmptyQueues(recipient);

  expect(await recipient.conversation.history.listStarred()).toMatchObject([{ id: messageId }]);
  expect(countSentEnvelopes(recipient)).toBe(0);
});
