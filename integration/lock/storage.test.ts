import { range } from 'es-toolkit';

import { KeyStore } from '@/storage';

import { computeDigest } from '../media/sampleFiles';
import {
  createClient,
  createPairedClients,
  finishErase,
  isDeviceRegistered,
  readDeviceId,
  readStorageKeys,
  sendTexts,
  setUpSharedRelay,
  waitForOutgoingStatus,
  waitForRelayCleanup,
  waitUntil,
  type TestClient,
} from '../support';
import { createLockedClient, PASSCODE } from './helpers';

const MESSAGE_TEXT = 'meet me at the lighthouse';
/** The erase record, five keys and items, the database, and the removal of the record. */
const ERASE_WRITE_COUNT = 9;

const relay = setUpSharedRelay();

async function relaunchWithout(client: TestClient, storageKey: string): Promise<void> {
  const entries = await client.device.readStorage();
  await client.device.replaceStorage(entries.filter(([key]) => key !== storageKey));
  await client.launch();
}

describe('data at rest', () => {
  /** Base64 is listed at each of its three alignments, so that it matches inside a longer value. */
  function listEncodings(secret: Buffer): (Buffer | string)[] {
    const base64Texts = [0, 1, 2].flatMap((offset) => [
      secret.subarray(offset).toString('base64').slice(0, -4),
      secret.subarray(offset).toString('base64url').slice(0, -4),
    ]);
    const hexText = secret.toString('hex');
    const utf16Bytes = Buffer.from(secret.toString('latin1'), 'utf16le');
    const jsonTexts = [secret.join(), JSON.stringify(Uint8Array.from(secret))];
    return [secret, utf16Bytes, hexText, hexText.toUpperCase(), ...base64Texts, ...jsonTexts];
  }

  async function findStoredSecrets(client: TestClient, secrets: Record<string, Uint8Array>) {
    const storedBytes = Buffer.concat(
      (await client.device.readStorage()).map(([, value]) => value),
    );
    return Object.entries(secrets)
      .filter(([, secret]) =>
        listEncodings(Buffer.from(secret)).some((value) => storedBytes.includes(value)),
      )
      .map(([name]) => name);
  }

  async function createClientWithHistory() {
    const { initiator: client } = await createPairedClients(relay);
    await sendTexts(client, [MESSAGE_TEXT]);
    await waitForOutgoingStatus(client, 'delivered');
    await client.conversation.drafts.saveDraft(MESSAGE_TEXT);
    const record = await client.secureItems.storeKeyRecord.read();
    if (record?.protection !== 'none')
      throw new Error(`protection is ${record?.protection}, expected none`);
    const keyStore = new KeyStore(client.secureItems, record.storeKey);
    const secrets = {
      storeKey: record.storeKey,
      sessionKey: await keyStore.readSessionKey(),
      devicePrivateKey: (await keyStore.readDeviceKeyPair()).privateKey,
      messageText: Buffer.from(MESSAGE_TEXT),
    };
    return { client, secrets };
  }

  it('exposes only the store key without a passcode', async () => {
    const { client, secrets } = await createClientWithHistory();

    expect(await findStoredSecrets(client, secrets)).toEqual(['storeKey']);
  });

  it('exposes no key and no message text with a passcode', async () => {
    const { client, secrets } = await createClientWithHistory();

    await client.app.lock.setPasscode(PASSCODE);

    expect(await findStoredSecrets(client, secrets)).toEqual([]);
  });

  it('exposes no key after biometrics are turned off again', async () => {
    const { client, secrets } = await createClientWithHistory();
    await client.app.lock.setPasscode(PASSCODE);
    await client.app.lock.setBiometricEnabled(true);

    await client.app.lock.setBiometricEnabled(false);

    expect(await findStoredSecrets(client, secrets)).toEqual([]);
  });
});

describe('when secure storage is unreadable at launch', () => {
  async function readStorageDigests({ device }: TestClient) {
    return (await device.readStorage()).map(([key, value]) => [key, computeDigest(value)]);
  }

  it('erases and replaces nothing', async () => {
    const client = await createLockedClient(relay);
    const expectedDigests = await readStorageDigests(client);
    client.device.faults.isSecureStorageUnreadable.set(true);

    await client.relaunch();

    expect(client.app.state.get()).toEqual({ status: 'launchFailed', reason: 'storageUnreadable' });
    expect(await readStorageDigests(client)).toEqual(expectedDigests);
  });

  it('launches on a retry', async () => {
    const client = await createClient(relay);
    client.device.faults.isSecureStorageUnreadable.set(true);
    await client.relaunch();

    client.device.faults.isSecureStorageUnreadable.set(false);
    await client.app.launch();

    expect(client.status).toBe('ready');
  });
});

describe('erasing', () => {
  it('deletes the stale keys and their device after a reinstall', async () => {
    const client = await createLockedClient(relay, { isBiometricEnabled: true });
    const deviceId = await readDeviceId(client);

    await relaunchWithout(client, 'database');
    await waitForRelayCleanup(client);

    expect(client.status).toBe('noIdentity');
    expect(await readStorageKeys(client)).toEqual([]);
    expect(await isDeviceRegistered(relay, deviceId)).toBe(false);
  });

  it('keeps a database whose key is missing until the user erases it', async () => {
    const client = await createClient(relay);
    await relaunchWithout(client, 'secure-storage/storeKeyRecord');
    expect(await readStorageKeys(client)).toContain('database');

    await client.app.eraseAndStartOver();
    await finishErase(client);

    expect(await readStorageKeys(client)).not.toContain('database');
  });

  it.each(range(1, ERASE_WRITE_COUNT + 1))(
    'completes when killed after write %i',
    async (writeCount) => {
      const client = await createLockedClient(relay, { isBiometricEnabled: true });
      const deviceId = await readDeviceId(client);
      client.device.killAfterWrites(writeCount);
      void client.app.eraseAndStartOver();
      await waitUntil(() => !client.device.isRunning.get());

      await client.launch();
      await waitForRelayCleanup(client);

      expect(client.status).toBe('noIdentity');
      expect(await readStorageKeys(client)).toEqual([]);
      expect(await isDeviceRegistered(relay, deviceId)).toBe(false);
    },
  );

  it('completes when the notification tray cannot be cleared', async () => {
    const client = await createLockedClient(relay);
    jest
      .spyOn(client.device.notifications, 'clearNotifications')
      .mockRejectedValue(new Error('notification service is unavailable'));

    await client.app.eraseAndStartOver();
    await client.app.finishErase();

    expect(client.status).toBe('noIdentity');
  });

  it('allows a new identity before the relay has deleted the old device', async () => {
    const client = await createLockedClient(relay);
    const oldDeviceId = await readDeviceId(client);
    client.device.isConnected.set(false);
    await client.app.eraseAndStartOver();
    await finishErase(client);

    await client.app.createIdentity();
    await client.goOnline();
    await waitForRelayCleanup(client);

    expect(await isDeviceRegistered(relay, oldDeviceId)).toBe(false);
    expect(await isDeviceRegistered(relay, await readDeviceId(client))).toBe(true);
  });
});

it('deletes the database on a full disk when the user erases', async () => {
  const client = await createLockedClient(relay);
  client.device.faults.isDiskFull.set(true);

  await client.app.eraseAndStartOver();

  expect(await readStorageKeys(client)).not.toContain('database');
});
