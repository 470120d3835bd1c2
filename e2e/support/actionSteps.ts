import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';
import { startDrag } from './voiceSteps';

export function getBubble(phone: Phone, text: string): Locator {
  return phone.getMessageRow(text).getByTestId('message-bubble');
}

/** Holds the pointer on `target`, a bubble or a part of one, until its menu opens. */
export async function openMessageMenu(target: Locator): Promise<void> {
  const drag = await startDrag(target);
  await expect(target.page().getByRole('menu')).toBeVisible();
  await drag.release();
}

export async function selectMessageAction(target: Locator, name: string): Promise<void> {
  await openMessageMenu(target);
  await target.page().getByRole('menuitem', { name, exact: true }).click();
}

export async function deleteMessage(target: Locator, scope: 'me' | 'both'): Promise<void> {
  await selectMessageAction(target, 'Delete');
  const button = target.page().getByRole('button', { name: `Delete for ${scope}` });
  await button.click();
  await expect(button).toBeHidden();
}
