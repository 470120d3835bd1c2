import type { RelayProcess } from '../integration/support';
import { createPairedStorage } from './support/createPairedStorage';
import { expect, test } from './support/fixtures';

const MESSAGE_TEXT = 'Still here';
const HISTORY = [{ sender: 'joiner' as const, text: MESSAGE_TEXT }];

async function createStorageWithout(relay: RelayProcess, omittedKey: RegExp) {
  const { initiator } = await createPairedStorage(relay, []);
  return initiator.filter(([key]) => !omittedKey.test(key));
}

test('a retry after unreadable secure storage opens the history', async ({ createPairedPhone }) => {
  const phone = await createPairedPhone('initiator', { history: HISTORY });
  await phone.setFault('isSecureStorageUnreadable', true);
  await phone.relaunch();
  await expect(phone.page.getByRole('button')).toHaveText(['Try again']);
  await phone.setFault('isSecureStorageUnreadable', false);

  await phone.pressButton('Try again');

  await expect(phone.getMessageRow(MESSAGE_TEXT)).toBeVisible();
});

test('a failed retry is reported', async ({ relay, createPhone }) => {
  const storage = await createStorageWithout(relay, /storeKeyRecord$/);
  const phone = await createPhone('restored', { storage });

  await phone.pressButton('Try again');

  await expect(phone.page.getByRole('alert')).toContainText("That still didn't work.");
});

test('a reinstall shows Welcome and deletes the stale keys', async ({ relay, createPhone }) => {
  const storage = await createStorageWithout(relay, /^database$/);

  const phone = await createPhone('reinstalled', { storage });

  await expect(phone.getButton('Begin')).toBeVisible();
  await expect.poll(() => phone.readStorageKeys()).toEqual([]);
});

test('data without its key is erased after a confirmation', async ({ relay, createPhone }) => {
  const storage = await createStorageWithout(relay, /storeKeyRecord$/);
  const phone = await createPhone('restored', { storage });
  await phone.pressButton('Erase and start over');
  expect(await phone.readStorageKeys()).toContain('database');

  await phone.pressButton('Erase forever');

  await expect(phone.getButton('Begin')).toBeVisible();
  expect(await phone.readStorageKeys()).not.toContain('database');
});

test('a corrupt database can be erased after a failed retry', async ({ relay, createPhone }) => {
  const { initiator } = await createPairedStorage(relay, []);
  const phone = await createPhone('corrupt', {
    storage: [...initiator, ['database', new Uint8Array(64)]],
  });
  await phone.pressButton('Try again');
  await phone.pressButton('Erase and start over');

  await phone.pressButton('Erase forever');

  await expect(phone.getButton('Begin')).toBeVisible();
});

test('a forgotten passcode leads through a confirmed erase to Welcome', async ({
  lockedPhone: phone,
}) => {
  await phone.pressButton('Forgot passcode?');
  await phone.pressButton('Erase and start over');
  await phone.pressButton('Erase forever');

  await expect(phone.getButton('Begin')).toBeVisible();
  await expect.poll(() => phone.readStorageKeys()).toEqual([]);
});

test('Privacy opens from Welcome', async ({ createPhone }) => {
  const phone = await createPhone('new');

  await phone.pressButton('How Sotto keeps it private');

  await expect(phone.page.getByRole('heading', { name: 'What the relay sees' })).toBeVisible();
});

test('Privacy opens from Settings', async ({ pairedPhone: phone }) => {
  await phone.pressButton('Settings');

  await phone.pressButton('Privacy');

  await expect(phone.page.getByText('Prevent screenshots')).toBeVisible();
});
