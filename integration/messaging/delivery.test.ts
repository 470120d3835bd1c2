import { MAX_TEXT_LENGTH, TextTooLongError } from '@/services';

import {
  countRoomEnvelopes,
  createPairedClients,
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForMessageCount,
  waitForOutgoingStatus,
} from '../support';

const relay = setUpSharedRelay();

it('leaves no envelope on the relay after delivery', async () => {
  const { initiator } = await createPairedClients(relay);

  await sendTexts(initiator, ['hi']);
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(await countRoomEnvelopes(relay, initiator)).toBe(0);
});

it('lets both sides write first at the same time', async () => {
  const { initiator, joiner } = await createPairedClients(relay);

  await Promise.all([sendTexts(initiator, ['one']), sendTexts(joiner, ['two'])]);
  await Promise.all([waitForMessageCount(initiator, 2), waitForMessageCount(joiner, 2)]);

  expect(readMessageColumn(initiator, 'body')).toEqual(['one', 'two']);
  expect(readMessageColumn(joiner, 'body')).toEqual(['two', 'one']);
});

it('orders an answer below its question when one clock is 7 minutes fast', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  initiator.device.clock.setSkew(7 * 60_000);

  await sendTexts(initiator, ['question']);
  await waitForMessageCount(joiner, 1);
  await sendTexts(joiner, ['answer']);
  await waitForMessageCount(initiator, 2);

  expect(readMessageColumn(initiator, 'body')).toEqual(['question', 'answer']);
  expect(readMessageColumn(joiner, 'body')).toEqual(['question', 'answer']);
});

it.each([
  ['SQL syntax', `'); DROP TABLE messages; -- ? $1 %`],
  ['several scripts and lines', '你好\nمرحبا\r\n👩‍❤️‍👨'],
  ['MAX_TEXT_LENGTH emoji', '😀'.repeat(MAX_TEXT_LENGTH)],
  ['MAX_TEXT_LENGTH characters that JSON escapes', '\u0001'.repeat(MAX_TEXT_LENGTH)],
])('delivers text with %s unchanged', async (_description, text) => {
  const { initiator, joiner } = await createPairedClients(relay);

  await sendTexts(initiator, [text]);
  await waitForMessageCount(joiner, 1);

  expect(readMessageColumn(joiner, 'body')).toEqual([text]);
});

it('rejects text one character over the limit and keeps the draft', async () => {
  const { sender, drafts } = (await createPairedClients(relay)).initiator.conversation;
  const text = 'a'.repeat(MAX_TEXT_LENGTH + 1);
  await drafts.saveDraft(text);

  await expect(sender.sendText(text)).rejects.toThrow(TextTooLongError);

  expect(await drafts.loadDraft()).toBe(text);
});

it('shows delivered on reconnect when the sender was offline at delivery', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  await joiner.goOffline();
  await sendTexts(initiator, ['hi']);
  await waitForOutgoingStatus(initiator, 'sent');
  await initiator.goOffline();
  await joiner.goOnline();
  await waitForMessageCount(joiner, 1);

  await initiator.goOnline();
  await waitForOutgoingStatus(initiator, 'delivered', 'failed');

  expect(readMessageColumn(initiator, 'status')).toEqual(['delivered']);
});

it('receives in the foreground what was sent while it was in the background', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  joiner.device.visibility.set('background');
  await sendTexts(initiator, ['hi']);
  await waitForOutgoingStatus(initiator, 'sent');

  joiner.device.visibility.set('active');
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual(['hi']);
});
