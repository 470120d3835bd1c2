import { expect, type Locator } from '@playwright/test';

import type { ClientPair } from '../../integration/support';
import type { PhoneScreen } from './PhoneScreen';

type ChoiceLabel = 'Appearance' | 'Disappearing messages';

/** An `arrange` option by which the initiator's later messages disappear after 1 hour. */
export function arrangeHourTimer({ initiator }: ClientPair): Promise<void> {
  return initiator.conversation.disappearing.changeSetting('hour');
}

/** Matches the row whatever its current value. */
export function getSettingsRow(phone: PhoneScreen, label: string): Locator {
  return phone.root.getByRole('button', { name: label });
}

/** Starts at Settings, and leaves the sheet to close by itself. */
export async function selectOption(
  phone: PhoneScreen,
  label: ChoiceLabel,
  option: string,
): Promise<void> {
  await getSettingsRow(phone, label).click();
  await phone.root.getByRole('radio', { name: option }).click();
}

/** Starts and ends at Chat. */
export async function chooseSetting(
  phone: PhoneScreen,
  label: ChoiceLabel,
  option: string,
): Promise<void> {
  await phone.pressButton('Settings');
  await selectOption(phone, label, option);
  await expect(phone.root.getByRole('radiogroup')).toBeHidden();
  await phone.pressButton('Back');
}

/** Starts at Chat and ends at Nickname, without saving. */
export async function enterNickname(phone: PhoneScreen, nickname: string): Promise<void> {
  await phone.pressButton('Settings');
  await getSettingsRow(phone, 'Edit nickname').click();
  await phone.getField('Nickname').fill(nickname);
}

/** Starts and ends at Chat. */
export async function setNickname(phone: PhoneScreen, nickname: string): Promise<void> {
  await enterNickname(phone, nickname);
  await phone.pressButton('Save');
  await expect(phone.getField('Nickname')).toBeHidden();
  await phone.pressButton('Back');
}
