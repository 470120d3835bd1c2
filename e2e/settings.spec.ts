import { expect, test } from './support/fixtures';
import { getSwitch, setPasscode } from './support/lockSteps';
import { sendPickedFiles } from './support/mediaSteps';
import type { Phone } from './support/Phone';
import {
  chooseSetting,
  enterNickname,
  getSettingsRow,
  selectOption,
  setNickname,
} from './support/settingsSteps';

const TEXT_COLORS = { light: 'rgb(33, 26, 24)', dark: 'rgb(244, 237, 234)' };

function getVisibleText(phone: Phone, text: string) {
  return phone.page.getByText(text, { exact: true }).filter({ visible: true });
}

test.describe('nickname', () => {
  test('survives a relaunch', async ({ pairedPhone: phone }) => {
    await setNickname(phone, '  Mira ');

    await phone.relaunch();

    await expect(getVisibleText(phone, 'Mira')).toBeVisible();
  });

  test('stays on the phone that set it', async ({ pairedPhones: { initiator, joiner } }) => {
    await setNickname(initiator, 'Mira');

    await initiator.sendText('Hello');

    await expect(joiner.getMessageRow('Hello')).toBeVisible();
    await expect(getVisibleText(joiner, 'Your person')).toBeVisible();
    await expect(joiner.page.getByText('Mira')).toHaveCount(0);
  });

  test('is removed by saving blank text', async ({ pairedPhone: phone }) => {
    await setNickname(phone, 'Mira');

    await setNickname(phone, ' ');

    await expect(getVisibleText(phone, 'Your person')).toBeVisible();
  });

  test('is rejected above 30 characters', async ({ pairedPhone: phone }) => {
    await enterNickname(phone, 'a'.repeat(31));

    await phone.pressButton('Save');

    await expect(getVisibleText(phone, 'Use 30 characters or fewer.')).toBeVisible();
  });

  test('stays in its field after a failed save', async ({ pairedPhone: phone }) => {
    await enterNickname(phone, 'Mira');
    await phone.setFault('isDiskFull', true);

    await phone.pressButton('Save');

    await expect(phone.page.getByText("couldn't be saved")).toBeVisible();
    await expect(phone.getField('Nickname')).toHaveValue('Mira');
  });

  test('is discarded only after a confirmation', async ({ pairedPhone: phone }) => {
    await enterNickname(phone, 'Mira');

    await phone.pressButton('Back');
    await phone.pressButton('Discard');

    await expect(getVisibleText(phone, 'You and your person')).toBeVisible();
  });
});

test.describe('appearance', () => {
  test('applies at once, on this phone only', async ({ pairedPhones: { initiator, joiner } }) => {
    await chooseSetting(initiator, 'Appearance', 'Dark');

    await expect(initiator.getField('Message')).toHaveCSS('color', TEXT_COLORS.dark);
    await expect(joiner.getField('Message')).toHaveCSS('color', TEXT_COLORS.light);
  });

  test('applies to Unlock after a relaunch', async ({ pairedPhone: phone }) => {
    await chooseSetting(phone, 'Appearance', 'Dark');
    await setPasscode(phone);

    await phone.relaunch();

    await expect(phone.getField('Passcode')).toHaveCSS('color', TEXT_COLORS.dark);
  });

  test('follows the phone only when set to System', async ({ createPairedPhone }) => {
    const initiator = await createPairedPhone('initiator', { colorScheme: 'dark' });
    await chooseSetting(initiator, 'Appearance', 'Light');
    await expect(initiator.getField('Message')).toHaveCSS('color', TEXT_COLORS.light);

    await chooseSetting(initiator, 'Appearance', 'System');

    await expect(initiator.getField('Message')).toHaveCSS('color', TEXT_COLORS.dark);
  });
});

test('a sheet reports a failed save and keeps its choice', async ({ pairedPhone: phone }) => {
  await phone.pressButton('Settings');
  await phone.setFault('isDiskFull', true);

  await selectOption(phone, 'Disappearing messages', '1 day');

  await expect(phone.page.getByText("couldn't be saved")).toBeVisible();
  await expect(phone.page.getByRole('radio', { name: 'Off' })).toBeChecked();
});

test('the typing switch reports a failed save and stays on', async ({ pairedPhone: phone }) => {
  await phone.pressButton('Settings');
  await phone.setFault('isDiskFull', true);

  await getSwitch(phone, 'Typing indicator').click();

  await expect(phone.page.getByText("couldn't be saved")).toBeVisible();
  await expect(getSwitch(phone, 'Typing indicator')).toBeChecked();
});

test('a tap on the label of a switch toggles it', async ({ pairedPhone: phone }) => {
  await phone.pressButton('Settings');

  // The row's touch target covers the label, which Playwright would report as an obstruction.
  await getVisibleText(phone, 'Typing indicator').click({ force: true });

  await expect(getSwitch(phone, 'Typing indicator')).not.toBeChecked();
});

test('the storage row counts a photo that arrives', async ({
  pairedPhones: { initiator, joiner },
}) => {
  await initiator.pressButton('Settings');

  await sendPickedFiles(joiner, ['sunset']);

  await expect(getSettingsRow(initiator, 'Media and storage')).toContainText(/[1-9]\d* KB/);
});
