import { PASSCODE } from '../lock/helpers';
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  createClient,
  createPairedClients,
  findDevicesByPushToken,
  finishErase,
  readDeviceId,
  readNotifications,
  readPushToken,
  sendNotification,
  sendTexts,
  setUpSharedRelay,
  waitForNotification,
  waitForOutgoingStatus,
  waitForPushToken,
  waitUntil,
  type TestClient,
} from '../support';

const relay = setUpSharedRelay();

/** Changes the permission as the system settings do, while the app is in the background. */
async function changePermission(client: TestClient, status: 'granted' | 'denied'): Promise<void> {
  client.device.visibility.set('background');
  client.device.permissions.statuses.setKey('notifications', status);
  client.device.visibility.set('active');
  await waitUntil(() => client.session.notifications.permission.get() === status);
}

describe('the push token', () => {
  it('is uploaded for a new identity', async () => {
    const client = await createClient(relay);

    expect(await waitForPushToken(relay, readPushToken(client))).toBe(await readDeviceId(client));
  });

  it('is replaced when the platform rotates it', async () => {
    const client = await createClient(relay);
    const oldToken = readPushToken(client);
    await waitForPushToken(relay, oldToken);

    client.device.notifications.rotatePushToken();
    await waitForPushToken(relay, readPushToken(client));

    expect(await findDevicesByPushToken(relay, oldToken)).toEqual([]);
  });

  it('is uploaded on reconnect when it rotated offline', async () => {
    const client = await createClient(relay);
    await client.goOffline();
    client.device.notifications.rotatePushToken();

    await client.goOnline();

    expect(await waitForPushToken(relay, readPushToken(client))).toBe(await readDeviceId(client));
  });

  it('is uploaded again when the relay has lost the device', async () => {
    const client = await createClient(relay);
    const deviceId = await waitForPushToken(relay, readPushToken(client));
    await client.goOffline();
    await relay.queryDatabase('DELETE FROM devices WHERE id = $1', [deviceId]);

    await client.goOnline();

    expect(await waitForPushToken(relay, readPushToken(client))).toBe(deviceId);
  });
});

it('opens the system settings to enable a denied permission', async () => {
  const client = await createClient(relay);
  await changePermission(client, 'denied');

  await client.session.notifications.enableNotifications();

  expect(client.device.permissions.settingsOpenCount).toBe(1);
});

it('notifies a recipient whose socket is connected but never acknowledges', async () => {
  const { initiator, joiner } = await createPairedClients(relay);
  await waitForPushToken(relay, readPushToken(joiner));
  joiner.proxy.simulateHalfOpen();
  joiner.kill();
  await sendTexts(initiator, ['are you there?']);
  await waitForOutgoingStatus(initiator, 'sent');

  await relay.advanceClock(ACKNOWLEDGEMENT_TIMEOUT_MS);
  await waitForNotification(relay, joiner);

  expect(readNotifications(joiner)).toEqual(['New knock']);
});

describe('the tray', () => {
  it('clears when the conversation opens after three notifications', async () => {
    const { initiator, joiner } = await createPairedClients(relay);
    joiner.device.visibility.set('background');
    while (readNotifications(joiner).length < 3) await sendNotification(relay, initiator, joiner);

    joiner.device.visibility.set('active');
    await waitForOutgoingStatus(initiator, 'delivered');

    expect(readNotifications(joiner)).toEqual([]);
  });

  it('clears when a locked phone is erased', async () => {
    const { initiator, joiner } = await createPairedClients(relay);
    await joiner.app.lock.setPasscode(PASSCODE);
    joiner.kill();
    await sendNotification(relay, initiator, joiner);
    await joiner.launch();

    await joiner.app.eraseAndStartOver();
    await finishErase(joiner);

    expect(readNotifications(joiner)).toEqual([]);
  });
});
