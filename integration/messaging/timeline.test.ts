import { PAGE_SIZE } from '@/services/messaging/Timeline';

import {
  createPairedClients,
  createTexts,
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForMessageCount,
  waitForOutgoingStatus,
  waitUntil,
  type TestClient,
} from '../support';

const HISTORY = createTexts(PAGE_SIZE * 2 + 10);

const relay = setUpSharedRelay();

function insertMessages(
  { device }: TestClient,
  texts: string[],
  { isOutgoing }: { isOutgoing: boolean },
): void {
  const createdAt = device.clock.now();
  device.queryDatabase(
    `INSERT INTO messages (id, body, is_outgoing, created_at, read_at, kind, status)
     SELECT key, value, ?, ?, ?, 'text', 'delivered' FROM json_each(?)`,
    [Number(isOutgoing), createdAt, isOutgoing ? createdAt : null, JSON.stringify(texts)],
  );
}

/** The initiator has written HISTORY, the joiner has not read it, and both timelines are open. */
async function createOpenTimelines() {
  const { initiator, joiner } = await createPairedClients(relay);
  insertMessages(initiator, HISTORY.slice(0, -1), { isOutgoing: true });
  insertMessages(joiner, HISTORY.slice(0, -1), { isOutgoing: false });
  await sendTexts(initiator, HISTORY.slice(-1));
  await waitForOutgoingStatus(initiator, 'delivered');
  await Promise.all([initiator.conversation.timeline.open(), joiner.conversation.timeline.open()]);
  return { initiator, joiner };
}

function getTimelineState(client: TestClient) {
  return client.conversation.timeline.state.get();
}

function getLoadedTexts(client: TestClient) {
  return getTimelineState(client).messages.map((message) => message.body);
}

it('opens at the newest page when everything is read', async () => {
  const { initiator } = await createOpenTimelines();

  expect(getLoadedTexts(initiator)).toEqual(HISTORY.slice(-PAGE_SIZE));
});

it('opens at the first unread message', async () => {
  const { joiner } = await createOpenTimelines();

  expect(getTimelineState(joiner)).toMatchObject({
    firstUnreadId: readMessageColumn(joiner, 'id')[0],
    unreadCount: HISTORY.length,
    hasNewer: true,
  });
});

it('pages back to the first message without a gap or a repeat', async () => {
  const { initiator } = await createOpenTimelines();
  const { timeline } = initiator.conversation;

  await Promise.all([timeline.loadOlder(), timeline.loadOlder(), timeline.loadOlder()]);

  expect(getLoadedTexts(initiator)).toEqual(HISTORY);
});

it('does not append a new message to a window that ends earlier', async () => {
  const { initiator, joiner } = await createOpenTimelines();

  await sendTexts(initiator, ['newest']);
  await waitForMessageCount(joiner, HISTORY.length + 1);

  expect(getLoadedTexts(joiner)).toEqual(HISTORY.slice(0, PAGE_SIZE));
});

it('lowers the unread count by the messages that were displayed', async () => {
  const { joiner } = await createOpenTimelines();

  await joiner.conversation.timeline.markRead(10);
  await waitUntil(() => getTimelineState(joiner).unreadCount < HISTORY.length);

  expect(getTimelineState(joiner).unreadCount).toBe(HISTORY.length - 10);
});

it('moves the unread marker to a message written while the app was in the background', async () => {
  const { initiator, joiner } = await createOpenTimelines();
  initiator.device.visibility.set('background');
  await sendTexts(joiner, ['while away']);
  initiator.device.clock.advance(60_000);

  initiator.device.visibility.set('active');
  await waitForOutgoingStatus(joiner, 'delivered');

  expect(getTimelineState(initiator).firstUnreadId).toBe(readMessageColumn(joiner, 'id').at(-1));
});
