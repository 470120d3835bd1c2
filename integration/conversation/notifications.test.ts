import type { Conversation } from '@/services';

import { createMediaClients } from '../media/helpers';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  readNotifications,
  readPushToken,
  setUpSharedRelay,
  waitForNotification,
  waitForPushToken,
  type TestClient,
} from '../support';
import { deliverText } from './helpers';

type Action = (conversation: Conversation, messageId: string) => Promise<void> | void;

const relay = setUpSharedRelay();

/** Runs `action` against a closed app, and returns its client once the relay has answered `event`. */
async function sendToClosedApp(event: string, action: Action): Promise<TestClient> {
  const { sender, recipient } = await createMediaClients(relay);
  const messageId = await deliverText(sender, 'original');
  await waitForPushToken(relay, readPushToken(recipient));
  recipient.kill();

  const response = sender.proxy.holdNext({ kind: 'response', event, payload: { ok: true } });
  await action(sender.conversation, messageId);
  await response;
  await relay.advanceClock(ACKNOWLEDGEMENT_TIMEOUT_MS);
  return recipient;
}

it('notifies of a text', async () => {
  const sendText: Action = ({ sender }) => sender.sendText('hello');

  const recipient = await sendToClosedApp('envelope:send', sendText);
  await waitForNotification(relay, recipient);

  expect(readNotifications(recipient)).toHaveLength(1);
});

it.each<[string, string, Action]>([
  ['an edit', 'envelope:send', ({ actions }, id) => actions.editText(id, 'edited')],
  ['a reaction', 'envelope:send', ({ actions }, id) => actions.setReaction(id, '❤️')],
  ['a deletion', 'envelope:send', ({ actions }, id) => actions.deleteForBoth(id)],
  ['a timer change', 'envelope:send', ({ disappearing }) => disappearing.changeSetting('day')],
  ['typing', 'typing:update', ({ typing }) => typing.reportComposerText('h')],
])('does not notify of %s', async (_description, event, action) => {
  const recipient = await sendToClosedApp(event, action);
  await recipient.device.notifications.fetchPushes(relay.url);

  expect(readNotifications(recipient)).toEqual([]);
});
