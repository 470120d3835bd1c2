import { expect, type Locator } from '@playwright/test';

import type { PhoneScreen } from './PhoneScreen';

export const PASSCODE = 'abc123';
export const LOCK_ON_SWITCH_LABEL = 'Lock when I switch away';

export function getSwitch(phone: PhoneScreen, name: string): Locator {
  return phone.root.getByRole('switch', { name, exact: true });
}

/** Starts at Set Passcode. */
export async function submitNewPasscode(phone: PhoneScreen, passcode = PASSCODE): Promise<void> {
  await phone.getField('New passcode').fill(passcode);
  await phone.getField('Confirm passcode').fill(passcode);
  await phone.pressButton('Save passcode');
}

/** Starts at Chat on a phone with Face ID enrolled, and ends at Settings. */
export async function setPasscode(
  phone: PhoneScreen,
  { locksOnBackground = false, enablesFaceId = false } = {},
): Promise<void> {
  await phone.pressButton('Settings');
  if (locksOnBackground) await getSwitch(phone, LOCK_ON_SWITCH_LABEL).click();
  else await phone.pressButton('Passcode, Off');
  await submitNewPasscode(phone);
  await expect(phone.getButton('Done')).toBeVisible();
  if (enablesFaceId) await getSwitch(phone, 'Face ID').click();
  await phone.pressButton('Done');
  await expect(getSwitch(phone, 'Face ID')).toBeChecked({ checked: enablesFaceId });
}

/** Starts at Unlock. */
export async function submitPasscode(phone: PhoneScreen, passcode = PASSCODE): Promise<void> {
  await phone.getField('Passcode').fill(passcode);
  await phone.pressButton('Unlock');
}

/** Resolves once the field named `fieldName` has rejected `count` passcodes. */
export async function submitWrongPasscodes(
  phone: PhoneScreen,
  count: number,
  fieldName = 'Passcode',
): Promise<void> {
  const field = phone.getField(fieldName);
  for (let index = 0; index < count; index++) {
    await field.fill('wrong passcode');
    await field.press('Enter');
    await expect(field).toHaveValue('');
  }
}
