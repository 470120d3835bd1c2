import {
  createPairedClients,
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForOutgoingStatus,
  waitUntil,
} from '../support';

const relay = setUpSharedRelay();

it.each([
  { role: 'initiator', writeCount: 1, step: 'storing the message' },
  { role: 'initiator', writeCount: 2, step: 'encrypting the envelope' },
  { role: 'initiator', writeCount: 3, step: "recording the relay's answer" },
  { role: 'joiner', writeCount: 1, step: 'storing the received message' },
] as const)(
  'shows a message once when the $role is killed after $step',
  async ({ role, writeCount }) => {
    const clients = await createPairedClients(relay);
    clients[role].device.killAfterWrites(writeCount);
    void sendTexts(clients.initiator, ['before']);
    await waitUntil(() => !clients[role].device.isRunning.get());

    await clients[role].launch();
    await sendTexts(clients.initiator, ['after']);
    await waitForOutgoingStatus(clients.initiator, 'delivered');

    expect(readMessageColumn(clients.joiner, 'body')).toEqual(['before', 'after']);
  },
);

it('keeps the draft across a kill', async () => {
  const { initiator } = await createPairedClients(relay);
  await initiator.conversation.drafts.saveDraft('half a thought');

  await initiator.relaunch();

  expect(await initiator.conversation.drafts.loadDraft()).toBe('half a thought');
});

it('sends queued messages in order after a kill', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  await initiator.goOffline();
  await sendTexts(initiator, ['one', 'two', 'three']);

  await initiator.relaunch();
  await initiator.goOnline();
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual(['one', 'two', 'three']);
});

it('receives in order once a full disk has space again', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  joiner.device.faults.isDiskFull.set(true);
  await sendTexts(initiator, ['one', 'two']);
  await waitUntil(() => joiner.proxy.findPackets({ event: 'envelope:new' }).length === 2);

  joiner.device.faults.isDiskFull.set(false);
  await sendTexts(initiator, ['three']);
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual(['one', 'two', 'three']);
});
