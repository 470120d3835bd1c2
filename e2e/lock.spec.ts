import { expect, test } from './support/fixtures';
import {
  getSwitch,
  LOCK_ON_SWITCH_LABEL,
  PASSCODE,
  setPasscode,
  submitNewPasscode,
  submitPasscode,
  submitWrongPasscodes,
} from './support/lockSteps';
import type { Phone } from './support/Phone';
import { requestUnpair } from './support/unpairSteps';

const MESSAGE_TEXT = 'Meet me at the harbour';
const HISTORY = [{ sender: 'joiner' as const, text: MESSAGE_TEXT }];

/** Moves the app to the background, and returns the text of the next frame. */
function readFirstBackgroundFrame(phone: Phone): Promise<string> {
  return phone.page.evaluate(async () => {
    window.deviceControls.device.visibility.set('background');
    await new Promise(requestAnimationFrame);
    return document.body.textContent;
  });
}

test.describe('Unlock', () => {
  test('acceptance 8: ten wrong passcodes erase the history and show Welcome', async ({
    createPairedPhone,
  }) => {
    const phone = await createPairedPhone('initiator', { history: HISTORY });
    await setPasscode(phone);
    await phone.relaunch();

    await submitWrongPasscodes(phone, 9);
    await expect(phone.page.getByText('1 attempt left')).toBeVisible();
    await submitPasscode(phone, 'wrong passcode');

    await expect(phone.getButton('Begin')).toBeVisible();
    await expect(phone.page.getByText(MESSAGE_TEXT)).toHaveCount(0);
    await expect.poll(() => phone.readStorageKeys()).toEqual([]);
  });
});

test.describe('attempt counter', () => {
  test.beforeEach(({ lockedPhone }) => submitWrongPasscodes(lockedPhone, 5));

  test('is hidden while five attempts are left', async ({ lockedPhone: phone }) => {
    await expect(phone.page.getByRole('alert')).toHaveText(['Wrong passcode. Try again.']);
  });

  test('persists across a kill', async ({ lockedPhone: phone }) => {
    await submitWrongPasscodes(phone, 1);

    await phone.relaunch();

    await expect(phone.page.getByText('4 attempts left')).toBeVisible();
  });

  test('ignores empty input', async ({ lockedPhone: phone }) => {
    await submitPasscode(phone, '');

    await expect(phone.page.getByRole('alert')).toHaveText(['Type your passcode first.']);
  });

  test('counts a double tap once', async ({ lockedPhone: phone }) => {
    await phone.getField('Passcode').fill('wrong passcode');
    await phone.setFault('isKeyDerivationStalled', true);

    await phone.getButton('Unlock').dblclick();
    await phone.setFault('isKeyDerivationStalled', false);

    await expect(phone.getField('Passcode')).toHaveValue('');
    await expect(phone.getButton('Unlock')).toBeEnabled();
    await expect(phone.page.getByText('4 attempts left')).toBeVisible();
  });
});

test.describe('lock on switch', () => {
  test('acceptance 9: Unlock appears before Chat on return', async ({ createPairedPhone }) => {
    const phone = await createPairedPhone('initiator', { history: HISTORY });
    await setPasscode(phone, { locksOnBackground: true });
    await phone.pressButton('Back');

    await phone.moveToBackground();
    await phone.moveToForeground();

    await expect(phone.getButton('Unlock')).toBeVisible();
    await expect(phone.page.getByText(MESSAGE_TEXT)).toHaveCount(0);
    await submitPasscode(phone);
    await expect(phone.getMessageRow(MESSAGE_TEXT)).toBeVisible();
  });

  test('the first frame in the background has no content', async ({ createPairedPhone }) => {
    const phone = await createPairedPhone('initiator', { history: HISTORY });
    await setPasscode(phone, { locksOnBackground: true });

    const firstFrameText = await readFirstBackgroundFrame(phone);

    expect(firstFrameText).toContain('Enter your passcode');
    expect(firstFrameText).not.toContain(MESSAGE_TEXT);
    expect(firstFrameText).not.toContain('Safety fingerprint');
  });

  test('the first frame in the background has no open sheet', async ({
    pairedPhones: { initiator: phone, joiner: peer },
  }) => {
    await setPasscode(phone, { locksOnBackground: true });
    await requestUnpair(peer);
    await expect(phone.getButton('Confirm ending')).toBeVisible();

    const firstFrameText = await readFirstBackgroundFrame(phone);

    expect(firstFrameText).toContain('Enter your passcode');
    expect(firstFrameText).not.toContain('Confirm ending');
  });

  test('unlocking restores the screen stack and the draft', async ({ pairedPhone: phone }) => {
    await phone.getField('Message').fill('half a thought');
    await setPasscode(phone, { locksOnBackground: true });
    await phone.moveToBackground();
    await phone.moveToForeground();

    await submitPasscode(phone);

    await expect(getSwitch(phone, LOCK_ON_SWITCH_LABEL)).toBeChecked();
    await phone.pressButton('Back');
    await expect(phone.getField('Message')).toHaveValue('half a thought');
  });
});

test.describe('Set Passcode', () => {
  test('explains a passcode that is too short', async ({ pairedPhone: phone }) => {
    await phone.pressButton('Settings');
    await phone.pressButton('Passcode, Off');

    await submitNewPasscode(phone, 'abc12');

    await expect(phone.page.getByRole('alert')).toHaveText('Too short. Use at least 6 characters.');
  });

  test('reports a failed save and keeps the input', async ({ pairedPhone: phone }) => {
    await phone.pressButton('Settings');
    await phone.pressButton('Passcode, Off');
    await phone.setFault('isDiskFull', true);

    await submitNewPasscode(phone);

    await expect(phone.page.getByText("Your passcode couldn't be saved")).toBeVisible();
    await expect(phone.getField('New passcode')).toHaveValue(PASSCODE);
  });

  test('leaves lock on switch off when it is abandoned', async ({ pairedPhone: phone }) => {
    await phone.pressButton('Settings');
    await getSwitch(phone, LOCK_ON_SWITCH_LABEL).click();
    await expect(phone.getField('New passcode')).toBeVisible();

    await phone.pressButton('Back');

    await expect(getSwitch(phone, LOCK_ON_SWITCH_LABEL)).not.toBeChecked();
  });
});

test.describe('passcode options', () => {
  test.beforeEach(async ({ pairedPhone: phone }) => {
    await setPasscode(phone, { enablesFaceId: true });
    await phone.setBiometricResult('cancelled');
    await phone.pressButton('Passcode, On');
  });

  test('a changed passcode unlocks', async ({ pairedPhone: phone }) => {
    await phone.pressButton('Change passcode');
    await phone.getField('Current passcode').fill(PASSCODE);
    await phone.pressButton('Continue');
    await submitNewPasscode(phone, 'xyz789');
    await expect(phone.getButton('Passcode, On')).toBeVisible();
    await phone.relaunch();

    await submitPasscode(phone, 'xyz789');

    await expect(phone.getField('Message')).toBeVisible();
  });

  test('removing the passcode removes Face ID too', async ({ pairedPhone: phone }) => {
    await phone.pressButton('Remove passcode');
    await phone.getField('Current passcode').fill(PASSCODE);

    await phone.pressButton('Remove passcode');

    await expect(phone.getButton('Passcode, Off')).toBeVisible();
    await expect(getSwitch(phone, 'Face ID')).toHaveCount(0);
    expect(await phone.readStorageKeys()).not.toContain('biometric-key');
  });

  test('a wrong current passcode counts towards the same limit', async ({ pairedPhone: phone }) => {
    await phone.pressButton('Remove passcode');

    await submitWrongPasscodes(phone, 6, 'Current passcode');
    await phone.relaunch();

    await expect(phone.page.getByText('4 attempts left')).toBeVisible();
  });
});
