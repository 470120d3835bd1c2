import { expect, test } from './fixtures';
import { setPasscode } from '../support/lockSteps';
import { enterNickname, getSettingsRow } from '../support/settingsSteps';
import { captureState } from './captureState';

test('settings and its sheets', async ({ createDemoPhones }) => {
  const { theo: phone } = await createDemoPhones();
  await phone.pressButton('Settings');
  await captureState(phone, 'settings/without-passcode');

  await getSettingsRow(phone, 'Safety fingerprint').click();
  await captureState(phone, 'settings/fingerprint');
  await phone.pressButton('Back');

  await getSettingsRow(phone, 'Appearance').click();
  await phone.page.getByRole('radio', { name: 'System' }).hover();
  await captureState(phone, 'settings/appearance');
  await phone.page.getByRole('radio', { name: 'System' }).click();

  await getSettingsRow(phone, 'Disappearing messages').click();
  await phone.page.getByRole('radio', { name: '1 day' }).hover();
  await captureState(phone, 'settings/disappearing-messages');

  await phone.setFault('isDiskFull', true);
  await phone.page.getByRole('radio', { name: '1 day' }).click();
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await captureState(phone, 'settings/save-failed');
});

test('settings with a passcode', async ({ createDemoPhones }) => {
  const { theo: phone } = await createDemoPhones();
  await setPasscode(phone, { enablesFaceId: true });
  await captureState(phone, 'settings/with-passcode');

  await phone.moveToBackground();
  await phone.setPermission('notifications', 'denied');
  await phone.moveToForeground();
  await phone.page.getByText(/^Sotto \d/).scrollIntoViewIfNeeded();
  await captureState(phone, 'settings/notifications-off');
});

test('nickname', async ({ createDemoPhones }) => {
  const { theo: phone } = await createDemoPhones();
  await enterNickname(phone, 'Mira');
  await captureState(phone, 'settings/nickname');

  await phone.getField('Nickname').fill('Mirabelle Alexandra Featherstonehaugh');
  await captureState(phone, 'settings/nickname-too-long');

  await phone.pressButton('Back');
  await phone.getButton('Discard').hover();
  await captureState(phone, 'settings/nickname-discard');
});
