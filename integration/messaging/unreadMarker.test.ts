import { deliverText, waitForEmptyQueues } from '../conversation/helpers';
import { createPairedClients, setUpSharedRelay, type ClientPair } from '../support';

const relay = setUpSharedRelay();

/** The joiner is in the background while `send` runs, and then receives what was sent. */
async function deliverAfterAbsence({ initiator, joiner }: ClientPair, send: () => Promise<void>) {
  await joiner.conversation.timeline.open();
  joiner.device.visibility.set('background');
  await send();
  joiner.device.clock.advance(1_000);
  joiner.device.visibility.set('active');
  await waitForEmptyQueues(initiator);
}

it('sets no unread marker for a notice', async () => {
  const clients = await createPairedClients(relay);
  const { disappearing } = clients.initiator.conversation;

  await deliverAfterAbsence(clients, () => disappearing.changeSetting('day'));

  expect(clients.joiner.conversation.timeline.state.get().firstUnreadId).toBeNull();
});

it('keeps the unread marker above an earlier message that is still unread', async () => {
  const clients = await createPairedClients(relay);
  const { sender } = clients.initiator.conversation;
  const earlierId = await deliverText(clients.initiator, 'earlier');

  await deliverAfterAbsence(clients, () => sender.sendText('later'));

  expect(clients.joiner.conversation.timeline.state.get().firstUnreadId).toBe(earlierId);
});
