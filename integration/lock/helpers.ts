import {
  createClient,
  readPushToken,
  waitForPushToken,
  type Relay,
  type TestClient,
} from '../support';

export const PASSCODE = 'abc123';
export const NEW_PASSCODE = 'def456';
export const WRONG_PASSCODE = 'abc124';

export async function createClientWithPasscode(
  relay: Relay,
  passcode = PASSCODE,
): Promise<TestClient> {
  const client = await createClient(relay);
  await client.app.lock.setPasscode(passcode);
  return client;
}

export async function createLockedClient(
  relay: Relay,
  { passcode = PASSCODE, isBiometricEnabled = false, failedAttempts = 0 } = {},
): Promise<TestClient> {
  const client = await createClientWithPasscode(relay, passcode);
  if (isBiometricEnabled) await client.app.lock.setBiometricEnabled(true);
  await client.secureItems.storeKeyRecord.write({
    ...(await readPasscodeRecord(client)),
    failedAttempts,
  });
  // An upload that is in flight at the kill could reach the relay after the test's erase.
  await waitForPushToken(relay, readPushToken(client));
  await client.relaunch();
  return client;
}

export async function readPasscodeRecord(client: TestClient) {
  const record = await client.secureItems.storeKeyRecord.read();
  if (record?.protection !== 'passcode') {
    throw new Error(`protection is ${record?.protection}, expected passcode`);
  }
  return record;
}

export function getLockSettings(client: TestClient) {
  return client.app.lock.settings.get();
}

export async function enableLockOnSwitch(client: TestClient): Promise<void> {
  await client.app.lock.setPasscode(PASSCODE);
  await client.app.lock.setLocksOnBackground(true);
}

export async function returnAndUnlock(client: TestClient): Promise<void> {
  client.device.visibility.set('active');
  await client.app.lock.unlockWithPasscode(PASSCODE);
}
