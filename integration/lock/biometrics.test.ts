import { createClient, readStorageKeys, setUpSharedRelay } from '../support';
import {
  createClientWithPasscode,
  createLockedClient,
  getLockSettings,
  NEW_PASSCODE,
  PASSCODE,
  readPasscodeRecord,
} from './helpers';

const relay = setUpSharedRelay();

it('unlocks with one prompt while lock-on-switch is on', async () => {
  const client = await createClientWithPasscode(relay);
  await client.app.lock.setBiometricEnabled(true);
  await client.app.lock.setLocksOnBackground(true);
  client.device.visibility.set('background');
  client.device.visibility.set('active');
  const initialPromptCount = client.device.biometrics.promptCount;

  await client.app.lock.unlockWithBiometrics();

  expect(client.status).toBe('ready');
  expect(client.device.biometrics.promptCount).toBe(initialPromptCount + 1);
});

it('prompts once for two concurrent unlocks', async () => {
  const client = await createLockedClient(relay, { isBiometricEnabled: true });
  const initialPromptCount = client.device.biometrics.promptCount;

  await Promise.all([
    client.app.lock.unlockWithBiometrics(),
    client.app.lock.unlockWithBiometrics(),
  ]);

  expect(client.device.biometrics.promptCount).toBe(initialPromptCount + 1);
});

it('resets the attempt counter on a successful check', async () => {
  const client = await createLockedClient(relay, { isBiometricEnabled: true, failedAttempts: 9 });

  await client.app.lock.unlockWithBiometrics();

  expect(await readPasscodeRecord(client)).toMatchObject({ failedAttempts: 0 });
});

it('uses no attempt on a failed check', async () => {
  const client = await createLockedClient(relay, { isBiometricEnabled: true, failedAttempts: 9 });
  client.device.biometrics.promptResult.set('cancelled');

  await client.app.lock.unlockWithBiometrics();

  expect(client.status).toBe('locked');
  expect(await readPasscodeRecord(client)).toMatchObject({ failedAttempts: 9 });
});

it('stays off when the enabling prompt is cancelled', async () => {
  const client = await createClientWithPasscode(relay);
  client.device.biometrics.promptResult.set('cancelled');

  await client.app.lock.setBiometricEnabled(true);

  expect(getLockSettings(client).isBiometricEnabled).toBe(false);
});

it('stores no key copy without a passcode', async () => {
  const client = await createClient(relay);

  await expect(client.app.lock.setBiometricEnabled(true)).rejects.toThrow('passcode');

  expect(await readStorageKeys(client)).not.toContain('biometric-key');
});

it('still unlocks after the passcode changes', async () => {
  const client = await createClientWithPasscode(relay);
  await client.app.lock.setBiometricEnabled(true);

  await client.app.lock.changePasscode(PASSCODE, NEW_PASSCODE);
  await client.relaunch();

  expect(await client.app.lock.unlockWithBiometrics()).toBe('accepted');
});

it('deletes the key copy with the passcode', async () => {
  const client = await createClientWithPasscode(relay);
  await client.app.lock.setBiometricEnabled(true);

  await client.app.lock.removePasscode(PASSCODE);

  expect(await readStorageKeys(client)).not.toContain('biometric-key');
});

describe('after the enrolment changes', () => {
  it('turns biometrics off', async () => {
    const client = await createLockedClient(relay, { isBiometricEnabled: true });
    await client.device.biometrics.changeEnrolment('faceId');

    const result = await client.app.lock.unlockWithBiometrics();

    expect(result).toBe('invalidated');
    expect(getLockSettings(client).isBiometricEnabled).toBe(false);
  });

  it('can be turned on again after a passcode unlock', async () => {
    const client = await createLockedClient(relay, { isBiometricEnabled: true });
    await client.device.biometrics.changeEnrolment('faceId');
    await client.app.lock.unlockWithBiometrics();

    await client.app.lock.unlockWithPasscode(PASSCODE);
    await client.app.lock.setBiometricEnabled(true);
    await client.relaunch();

    expect(await client.app.lock.unlockWithBiometrics()).toBe('accepted');
  });
});
