import {
  countRelayChunks,
  createMediaClients,
  createStalledDownload,
  createStalledUpload,
  expectPolledValue,
  listPrivateFiles,
  loadTimelineMessages,
} from '../media/helpers';
import {
  countRoomEnvelopes,
  readMessageColumn,
  setUpSharedRelay,
  waitForOutgoingStatus,
  type TestClient,
} from '../support';
import {
  countSentEnvelopes,
  deliverPhoto,
  deliverText,
  listTablesContaining,
  PRIVATE_TEXT,
  queueText,
  waitForEmptyQueues,
} from './helpers';

const relay = setUpSharedRelay();

function deleteForMe({ conversation }: TestClient, messageId: string): Promise<void> {
  return conversation.actions.deleteForMe([messageId]);
}

function deleteForBoth({ conversation }: TestClient, messageId: string): Promise<void> {
  return conversation.actions.deleteForBoth(messageId);
}

/** The recipient has the text, but the relay has reported it as failed. */
async function createMisreportedText() {
  const { sender, recipient } = await createMediaClients(relay);
  recipient.proxy.alterNext({ event: 'envelope:ack' }, ({ id }) => ({ id, isRejected: true }));
  return { sender, recipient, messageId: await deliverText(sender, PRIVATE_TEXT) };
}

describe.each([
  ['for me', deleteForMe],
  ['for both', deleteForBoth],
])('an author who deletes %s', (_scope, deleteMessage) => {
  it('keeps neither the caption nor the file of a photo', async () => {
    const { sender } = await createMediaClients(relay);
    const messageId = await deliverPhoto(sender, PRIVATE_TEXT);

    await deleteMessage(sender, messageId);

    expect(listTablesContaining(sender, PRIVATE_TEXT)).toEqual([]);
    await expectPolledValue(() => listPrivateFiles(sender), []);
  });

  it('keeps no copy of a text that awaits its receipt', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    await recipient.goOffline();
    const messageId = await queueText(sender, PRIVATE_TEXT);
    await waitForOutgoingStatus(sender, 'sent');

    await deleteMessage(sender, messageId);

    expect(listTablesContaining(sender, PRIVATE_TEXT)).toEqual([]);
  });

  it('keeps no copy of a queued edit', async () => {
    const { sender } = await createMediaClients(relay);
    const messageId = await deliverText(sender, 'original');
    await sender.goOffline();
    await sender.conversation.actions.editText(messageId, PRIVATE_TEXT);

    await deleteMessage(sender, messageId);

    expect(listTablesContaining(sender, PRIVATE_TEXT)).toEqual([]);
  });

  it('sends nothing for an unsent text', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    await sender.goOffline();
    const messageId = await queueText(sender, PRIVATE_TEXT);

    await deleteMessage(sender, messageId);
    await sender.goOnline();
    await deliverText(sender, 'next');

    expect(readMessageColumn(recipient, 'body')).toEqual(['next']);
    expect(countSentEnvelopes(sender)).toBe(1);
  });

  it('cancels an upload, and leaves nothing on the phone or the relay', async () => {
    const { sender, recipient, messageId } = await createStalledUpload(relay);

    await deleteMessage(sender, messageId);
    await waitForEmptyQueues(sender);

    expect(readMessageColumn(sender, 'id')).toEqual([]);
    expect(countSentEnvelopes(sender)).toBe(0);
    expect(await countRelayChunks(relay, recipient)).toBe(0);
    await expectPolledValue(() => listPrivateFiles(sender), []);
  });
});

describe('a deletion for both', () => {
  it("removes the caption and the file from the peer's phone", async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const messageId = await deliverPhoto(sender, PRIVATE_TEXT);

    await deleteForBoth(sender, messageId);
    await waitForEmptyQueues(sender);

    expect(listTablesContaining(recipient, PRIVATE_TEXT)).toEqual([]);
    await expectPolledValue(() => listPrivateFiles(recipient), []);
  });

  it("removes the text from the peer's quote", async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const { drafts, timeline } = recipient.conversation;
    const messageId = await deliverText(sender, PRIVATE_TEXT);
    await drafts.setReplyTarget(messageId);
    await deliverText(recipient, 'thanks');
    await timeline.open();

    await deleteForBoth(sender, messageId);
    await waitForEmptyQueues(sender);

    expect(JSON.stringify(timeline.state.get())).not.toContain(PRIVATE_TEXT);
    expect(listTablesContaining(recipient, PRIVATE_TEXT)).toEqual([]);
  });

  it("ends the peer's download, and leaves nothing on its phone or the relay", async () => {
    const { sender, recipient, messageId } = await createStalledDownload(relay);

    await deleteForBoth(sender, messageId);
    await waitForEmptyQueues(sender, recipient);

    expect(await loadTimelineMessages(recipient)).toMatchObject([
      { kind: 'deleted', attachment: null },
    ]);
    await expectPolledValue(() => listPrivateFiles(recipient), []);
    await expectPolledValue(() => countRoomEnvelopes(relay, sender), 0);
    expect(await countRelayChunks(relay, recipient)).toBe(0);
  });

  it('reaches a peer that has a message reported as failed', async () => {
    const { sender, recipient, messageId } = await createMisreportedText();

    await deleteForBoth(sender, messageId);
    await waitForEmptyQueues(sender);

    expect(listTablesContaining(recipient, PRIVATE_TEXT)).toEqual([]);
  });
});

describe('a recipient who deletes for me', () => {
  it('keeps neither the caption nor the file of a photo', async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const messageId = await deliverPhoto(sender, PRIVATE_TEXT);

    await deleteForMe(recipient, messageId);

    expect(listTablesContaining(recipient, PRIVATE_TEXT)).toEqual([]);
    await expectPolledValue(() => listPrivateFiles(recipient), []);
  });

  it("leaves the author's copy", async () => {
    const { sender, recipient } = await createMediaClients(relay);
    const messageId = await deliverText(sender, PRIVATE_TEXT);

    await deleteForMe(recipient, messageId);
    await waitForEmptyQueues(recipient);

    expect(listTablesContaining(sender, PRIVATE_TEXT)).toContain('messages');
  });

  it('ends its download, and the sender sees delivered', async () => {
    const { sender, recipient, messageId } = await createStalledDownload(relay);

    await deleteForMe(recipient, messageId);
    await waitForEmptyQueues(sender, recipient);

    expect(readMessageColumn(sender, 'status')).toEqual(['delivered']);
    await expectPolledValue(() => listPrivateFiles(recipient), []);
  });

  it('adds no row when the message is retried', async () => {
    const { sender, recipient, messageId } = await createMisreportedText();
    await deleteForMe(recipient, messageId);

    await sender.conversation.sender.retryMessage(messageId);
    await waitForOutgoingStatus(sender, 'delivered');

    expect(await loadTimelineMessages(recipient)).toEqual([]);
  });
});
