import { expect, test } from './support/fixtures';
import { getSwitch, setPasscode, submitNewPasscode, submitPasscode } from './support/lockSteps';
import type { Phone } from './support/Phone';

/** Turning Face ID on prompts once. */
const SETUP_PROMPT_COUNT = 1;

/** Ends at Unlock, after the automatic prompt has been cancelled. */
async function returnAndCancelPrompt(phone: Phone): Promise<void> {
  const promptCount = await phone.countBiometricPrompts();
  await phone.setBiometricResult('cancelled');
  await phone.moveToBackground();
  await phone.moveToForeground();
  await expect.poll(() => phone.countBiometricPrompts()).toBe(promptCount + 1);
  await phone.page.waitForFunction(
    () => window.deviceControls.device.visibility.get() === 'active',
  );
}

async function openSetPasscodeAfterRelaunch(phone: Phone): Promise<void> {
  await phone.relaunch();
  await phone.pressButton('Settings');
  await phone.pressButton('Passcode, Off');
}

test('acceptance 10: Settings hides Face ID without a passcode', async ({ pairedPhone: phone }) => {
  await phone.pressButton('Settings');

  await expect(phone.getButton('Passcode, Off')).toBeVisible();
  await expect(getSwitch(phone, 'Face ID')).toHaveCount(0);
});

test('a phone without enrolment gets no biometric offer', async ({ pairedPhone: phone }) => {
  await phone.changeBiometricEnrolment(null);
  await openSetPasscodeAfterRelaunch(phone);

  await submitNewPasscode(phone);

  await expect(phone.getButton('Passcode, On')).toBeVisible();
  await expect(getSwitch(phone, 'Face ID')).toHaveCount(0);
});

test('the offer uses the name of the enrolled sensor', async ({ pairedPhone: phone }) => {
  await phone.changeBiometricEnrolment('touchId');
  await openSetPasscodeAfterRelaunch(phone);

  await submitNewPasscode(phone);

  await expect(getSwitch(phone, 'Touch ID')).toBeVisible();
});

test.describe('with Face ID and lock on switch', () => {
  test.beforeEach(({ pairedPhone }) =>
    setPasscode(pairedPhone, { enablesFaceId: true, locksOnBackground: true }),
  );

  test('one prompt unlocks on return', async ({ pairedPhone: phone }) => {
    await phone.moveToBackground();
    await expect(phone.getButton('Unlock')).toBeAttached();

    await phone.moveToForeground();

    await expect(phone.getButton('Passcode, On')).toBeVisible();
    expect(await phone.countBiometricPrompts()).toBe(SETUP_PROMPT_COUNT + 1);
  });

  test('a cancelled prompt is repeated only by the next return', async ({ pairedPhone: phone }) => {
    await returnAndCancelPrompt(phone);
    await returnAndCancelPrompt(phone);

    await submitPasscode(phone);

    await expect(phone.getButton('Passcode, On')).toBeVisible();
    expect(await phone.countBiometricPrompts()).toBe(SETUP_PROMPT_COUNT + 2);
  });

  test('the button prompts again', async ({ pairedPhone: phone }) => {
    await returnAndCancelPrompt(phone);
    await phone.setBiometricResult('accepted');

    await phone.pressButton('Unlock with Face ID');

    await expect(phone.getButton('Passcode, On')).toBeVisible();
  });

  test('Face ID can be turned on again after enrolment changes', async ({ pairedPhone: phone }) => {
    await phone.moveToBackground();
    await phone.changeBiometricEnrolment('faceId');
    await phone.moveToForeground();
    await expect(phone.page.getByText("This phone's Face ID settings changed")).toBeVisible();
    await submitPasscode(phone);

    await getSwitch(phone, 'Face ID').click();

    await expect.poll(() => phone.readStorageKeys()).toContain('biometric-key');
  });
});
