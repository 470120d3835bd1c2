import { MAX_PASSCODE_ATTEMPTS } from '@/services';

import {
  finishErase,
  readStorageKeys,
  setUpSharedRelay,
  waitForRelayCleanup,
  waitUntil,
} from '../support';
import {
  createClientWithPasscode,
  createLockedClient,
  getLockSettings,
  NEW_PASSCODE,
  PASSCODE,
  readPasscodeRecord,
  WRONG_PASSCODE,
} from './helpers';

const relay = setUpSharedRelay();

async function repeatAttempt(count: number, attempt: () => Promise<string>): Promise<string[]> {
  const results: string[] = [];
  while (results.length < count) results.push(await attempt());
  return results;
}

describe('unlocking', () => {
  it('accepts the passcode typed with curly quotes and full-width digits', async () => {
    const client = await createLockedClient(relay, { passcode: "it's 42" });

    await client.app.lock.unlockWithPasscode('it’s ４２');

    expect(client.status).toBe('ready');
  });

  it('rejects the passcode in another case', async () => {
    const client = await createLockedClient(relay);

    const result = await client.app.lock.unlockWithPasscode(PASSCODE.toUpperCase());

    expect(result).toBe('wrong');
    expect(client.status).toBe('locked');
  });

  it('gives no result when the attempt cannot be stored', async () => {
    const client = await createLockedClient(relay);
    client.device.faults.isDiskFull.set(true);

    await expect(client.app.lock.unlockWithPasscode(PASSCODE)).rejects.toThrow('disk is full');

    expect(client.status).toBe('locked');
  });
});

describe('the attempt counter', () => {
  it('has four attempts left after six wrong passcodes and a kill', async () => {
    const client = await createLockedClient(relay);
    await repeatAttempt(6, () => client.app.lock.unlockWithPasscode(WRONG_PASSCODE));

    await client.relaunch();

    expect(getLockSettings(client).attemptsLeft).toBe(4);
  });

  it('counts an attempt that is killed before its result', async () => {
    const client = await createLockedClient(relay);
    client.device.killAfterWrites(1);

    void client.app.lock.unlockWithPasscode(PASSCODE);
    await waitUntil(() => !client.device.isRunning.get());

    expect(await readPasscodeRecord(client)).toMatchObject({ failedAttempts: 1 });
  });

  it('does not count empty input', async () => {
    const client = await createLockedClient(relay);

    await client.app.lock.unlockWithPasscode('');

    expect(getLockSettings(client).attemptsLeft).toBe(MAX_PASSCODE_ATTEMPTS);
  });

  it('counts two concurrent submissions once', async () => {
    const client = await createLockedClient(relay);

    await Promise.all([
      client.app.lock.unlockWithPasscode(WRONG_PASSCODE),
      client.app.lock.unlockWithPasscode(WRONG_PASSCODE),
    ]);

    expect(getLockSettings(client).attemptsLeft).toBe(MAX_PASSCODE_ATTEMPTS - 1);
  });

  it('resets when the tenth attempt is correct', async () => {
    const client = await createLockedClient(relay, { failedAttempts: 9 });

    await client.app.lock.unlockWithPasscode(PASSCODE);

    expect(await readPasscodeRecord(client)).toMatchObject({ failedAttempts: 0 });
  });

  it('erases all storage when the tenth attempt is wrong', async () => {
    const client = await createLockedClient(relay, { failedAttempts: 9, isBiometricEnabled: true });

    const result = await client.app.lock.unlockWithPasscode(WRONG_PASSCODE);
    await finishErase(client);
    await waitForRelayCleanup(client);

    expect(result).toBe('erased');
    expect(await readStorageKeys(client)).toEqual([]);
  });

  it('erases on the tenth wrong passcode in Settings', async () => {
    const client = await createClientWithPasscode(relay);
    const { lock } = client.app;
    await repeatAttempt(3, () => lock.verifyPasscode(WRONG_PASSCODE));
    await repeatAttempt(3, () => lock.changePasscode(WRONG_PASSCODE, NEW_PASSCODE));

    const results = await repeatAttempt(4, () => lock.removePasscode(WRONG_PASSCODE));

    expect(results).toEqual(['wrong', 'wrong', 'wrong', 'erased']);
    expect(client.app.state.get()).toEqual({ status: 'erasing', reason: 'attemptsExhausted' });
  });

  it('erases at launch when the stored count is ten', async () => {
    const client = await createLockedClient(relay, { failedAttempts: MAX_PASSCODE_ATTEMPTS });

    await finishErase(client);
    await waitForRelayCleanup(client);

    expect(await readStorageKeys(client)).toEqual([]);
  });
});

describe('changing the passcode', () => {
  it('rejects the old passcode afterwards', async () => {
    const client = await createClientWithPasscode(relay);

    await client.app.lock.changePasscode(PASSCODE, NEW_PASSCODE);
    await client.relaunch();

    expect(await client.app.lock.unlockWithPasscode(PASSCODE)).toBe('wrong');
  });

  it.each([
    { writeCount: 1, step: 'counting the attempt', validPasscode: PASSCODE },
    { writeCount: 2, step: 'resetting the count', validPasscode: PASSCODE },
    { writeCount: 3, step: 'replacing the record', validPasscode: NEW_PASSCODE },
  ])('accepts $validPasscode when killed after $step', async ({ writeCount, validPasscode }) => {
    const client = await createClientWithPasscode(relay);
    client.device.killAfterWrites(writeCount);
    void client.app.lock.changePasscode(PASSCODE, NEW_PASSCODE);
    await waitUntil(() => !client.device.isRunning.get());

    await client.launch();
    await client.app.lock.unlockWithPasscode(validPasscode);

    expect(client.status).toBe('ready');
  });
});

it('launches unlocked after the passcode is removed', async () => {
  const client = await createClientWithPasscode(relay);

  await client.app.lock.removePasscode(PASSCODE);
  await client.relaunch();

  expect(client.status).toBe('ready');
});
