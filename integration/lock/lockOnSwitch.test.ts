import {
  createClient,
  createPairedClients,
  readMessageColumn,
  sendTexts,
  setUpSharedRelay,
  waitForMessageCount,
  waitForOutgoingStatus,
  waitUntil,
} from '../support';
import { createClientWithPasscode, enableLockOnSwitch, PASSCODE, returnAndUnlock } from './helpers';

const relay = setUpSharedRelay();

it.each([
  { visibility: 'background', expectedStatus: 'locked' },
  { visibility: 'inactive', expectedStatus: 'ready' },
] as const)(
  'is $expectedStatus as soon as visibility is $visibility',
  async ({ visibility, expectedStatus }) => {
    const client = await createClient(relay);
    await enableLockOnSwitch(client);

    client.device.visibility.set(visibility);

    expect(client.status).toBe(expectedStatus);
  },
);

it('stays unlocked in the background while the setting is off', async () => {
  const client = await createClientWithPasscode(relay);

  client.device.visibility.set('background');

  expect(client.status).toBe('ready');
});

it('stays unlocked in the background once the passcode is removed', async () => {
  const client = await createClient(relay);
  await enableLockOnSwitch(client);
  await client.app.lock.removePasscode(PASSCODE);

  client.device.visibility.set('background');

  expect(client.status).toBe('ready');
});

it('stays locked when the app moves to the background during an unlock', async () => {
  const client = await createClient(relay);
  await enableLockOnSwitch(client);
  await client.relaunch();

  const pendingUnlock = client.app.lock.unlockWithPasscode(PASSCODE);
  client.device.visibility.set('background');
  await pendingUnlock;

  expect(client.status).toBe('locked');
});

it('keeps a draft that is being saved when the app locks', async () => {
  const { initiator } = await createPairedClients(relay);
  await enableLockOnSwitch(initiator);

  void initiator.conversation.drafts.saveDraft('half a thought');
  initiator.device.visibility.set('background');
  await returnAndUnlock(initiator);

  expect(await initiator.conversation.drafts.loadDraft()).toBe('half a thought');
});

it('delivers a message that is sent just before the app locks', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  await enableLockOnSwitch(initiator);

  await sendTexts(initiator, ['leaving now']);
  initiator.device.visibility.set('background');
  await waitForMessageCount(joiner, 1);

  expect(readMessageColumn(joiner, 'body')).toEqual(['leaving now']);
});

it('receives on unlock what was sent while it was locked', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  await enableLockOnSwitch(joiner);
  const { connectionStatus } = joiner.session;
  joiner.device.visibility.set('background');
  await waitUntil(() => connectionStatus.get() !== 'connected');
  await sendTexts(initiator, ['are you there?']);

  await returnAndUnlock(joiner);
  await waitForOutgoingStatus(initiator, 'delivered');

  expect(readMessageColumn(joiner, 'body')).toEqual(['are you there?']);
});
