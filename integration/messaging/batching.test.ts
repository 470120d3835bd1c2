import { MAX_UNREAD_IN_WINDOW, PAGE_SIZE } from '@/services/messaging/Timeline';

import { queueText, waitForEmptyQueues } from '../conversation/helpers';
import {
  createPairedClients,
  createTexts,
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForMessageCount,
  waitUntil,
} from '../support';
import { seedOutbox } from './seedOutbox';

const relay = setUpSharedRelay();

describe('one batch of envelopes', () => {
  /** The joiner is stalled on a first envelope, so that all later ones form its next batch. */
  async function createStalledInbox() {
    const { initiator, joiner } = await createPairedClients(relay);
    const waitForEnvelopeCount = (count: number) =>
      waitUntil(() => joiner.proxy.findPackets({ event: 'envelope:new' }).length === count);
    joiner.device.faults.isDatabaseStalled.set(true);
    await sendTexts(initiator, ['first']);
    await waitForEnvelopeCount(1);

    const resumeInbox = async (batchSize: number) => {
      await waitForEnvelopeCount(1 + batchSize);
      joiner.device.faults.isDatabaseStalled.set(false);
      await waitForEmptyQueues(initiator);
    };
    return { initiator, joiner, resumeInbox };
  }

  it('does not reject the second copy of an envelope', async () => {
    const { initiator, joiner, resumeInbox } = await createStalledInbox();
    joiner.proxy.duplicateNext({ event: 'envelope:new' });
    await sendTexts(initiator, ['second', 'third']);

    await resumeInbox(2);

    expect(readMessageColumn(joiner, 'body')).toEqual(['first', 'second', 'third']);
    expect(joiner.proxy.findPackets({ payload: { isRejected: true } })).toEqual([]);
  });

  it('applies an edit to a message that precedes it', async () => {
    const { initiator, joiner, resumeInbox } = await createStalledInbox();
    const messageId = await queueText(initiator, 'second');
    await initiator.conversation.waitUntilSent();
    await initiator.conversation.actions.editText(messageId, 'edited');
    await sendTexts(initiator, ['third']);

    await resumeInbox(3);

    expect(readMessageColumn(joiner, 'body')).toEqual(['first', 'edited', 'third']);
  });
});

describe('an open timeline during a backlog', () => {
  const texts = createTexts(MAX_UNREAD_IN_WINDOW + PAGE_SIZE);

  async function receiveBacklog() {
    const { initiator, joiner } = await createPairedClients(relay);
    await joiner.conversation.timeline.open();
    await initiator.goOffline();
    seedOutbox(initiator, texts);
    await initiator.goOnline();
    await waitForMessageCount(joiner, texts.length);
    return joiner.conversation.timeline;
  }

  it('stops appending unread messages', async () => {
    const timeline = await receiveBacklog();

    const { messages, hasNewer } = timeline.state.get();

    expect(messages.length).toBeLessThan(texts.length);
    expect(hasNewer).toBe(true);
  });

  it('loads the remainder as the next page, without a gap', async () => {
    const timeline = await receiveBacklog();

    await timeline.loadNewer();

    expect(timeline.state.get().messages.map(({ body }) => body)).toEqual(texts);
  });
});
