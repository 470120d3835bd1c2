import { createPairedStorage } from '../support/createPairedStorage';
import { expect, test } from './fixtures';
import { captureState, captureStateWithText } from './captureState';

test('Welcome and Privacy', async ({ createPhone }) => {
  const phone = await createPhone('new');
  await captureStateWithText(phone, 'welcome/default', 'Only the two of you');

  await phone.pressButton('How Sotto keeps it private');
  await captureStateWithText(phone, 'welcome/privacy', 'What the relay sees');

  await phone.page
    .getByText('Prevent screenshots')
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureState(phone, 'welcome/privacy-limits');
});

test('launch with unreadable storage', async ({ relay, createPhone }) => {
  const { initiator: storage } = await createPairedStorage(relay, []);
  const phone = await createPhone('paired', { storage });
  await phone.setFault('isSecureStorageUnreadable', true);
  await phone.relaunch();
  await captureStateWithText(phone, 'launch/storage-unreadable', "Sotto can't open yet");

  await phone.page.evaluate(() => {
    window.deviceControls.device.secureStorage.getItem = () => new Promise(() => {});
  });
  await phone.relaunch();
  await expect(phone.getButton('Try again')).toBeHidden();
  await captureState(phone, 'launch/splash');
});

test('launch without the store key', async ({ relay, createPhone }) => {
  const { initiator } = await createPairedStorage(relay, []);
  const storage = initiator.filter(([key]) => !key.endsWith('storeKeyRecord'));
  const phone = await createPhone('restored', { storage });
  await captureStateWithText(phone, 'launch/key-missing', 'Your key is missing');

  await phone.page.evaluate(() => {
    window.deviceControls.device.secureStorage.deleteItem = (key) =>
      Promise.reject(new Error(`cannot delete key ${key}`));
  });
  await phone.pressButton('Erase and start over');
  await phone.pressButton('Erase forever');
  await captureStateWithText(phone, 'launch/erase-incomplete', "Erasing isn't finished");
});

test('launch with a corrupt database', async ({ relay, createPhone }) => {
  const { initiator } = await createPairedStorage(relay, []);
  const phone = await createPhone('corrupt', {
    storage: [...initiator, ['database', new Uint8Array(64)]],
  });
  await captureStateWithText(phone, 'launch/unexpected-error', 'Something went wrong');

  await phone.pressButton('Try again');
  await captureStateWithText(phone, 'launch/corrupt-database', 'Erase and start over');
});
