import type { Conversation } from '@/services';

import { createMediaClients } from '../media/helpers';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  readNotifications,
  readPushToken,
  startRelayProcess,
  waitForPushToken,
  type RelayProcess,
} from '../support';
import { deliverText } from './helpers';

type Action = (conversation: Conversation, messageId: string) => Promise<void> | void;

let relay: RelayProcess;
beforeAll(async () => {
  relay = await startRelayProcess();
});
afterAll(() => relay.stop());

/** Runs `action` against a closed app, and reads its tray once the relay has answered `event`. */
async function collectNotifications(event: string, action: Action): Promise<string[]> {
  const { sender, recipient } = await createMediaClients(relay);
  const messageId = await deliverText(sender, 'original');
  await waitForPushToken(relay, readPushToken(recipient));
  recipient.kill();

  const response = sender.proxy.holdNext({ kind: 'response', event, payload: { ok: true } });
  await action(sender.conversation, messageId);
  await response;
  await relay.advanceClock(ACKNOWLEDGEMENT_TIMEOUT_MS);
  await recipient.device.notifications.fetchPushes(relay.url);
  return readNotifications(recipient);
}

it('notifies of a text', async () => {
  const sendText: Action = ({ sender }) => sender.sendText('hello');

  expect(await collectNotifications('envelope:send', sendText)).toHaveLength(1);
});

it.each<[string, string, Action]>([
  ['an edit', 'envelope:send', ({ actions }, id) => actions.editText(id, 'edited')],
  ['a reaction', 'envelope:send', ({ actions }, id) => actions.setReaction(id, '❤️')],
  ['a deletion', 'envelope:send', ({ actions }, id) => actions.deleteForBoth(id)],
  ['a timer change', 'envelope:send', ({ disappearing }) => disappearing.changeSetting('day')],
  ['typing', 'typing:update', ({ typing }) => typing.reportComposerText('h')],
])('does not notify of %s', async (_description, event, action) => {
  expect(await collectNotifications(event, action)).toEqual([]);
});
