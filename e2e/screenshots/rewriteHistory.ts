import { expect } from '@playwright/test';

import type { Phone } from '../support/Phone';

/** Applies `sql` and relaunches, for states that no action in the app produces. Starts at Chat. */
export async function rewriteHistory(phone: Phone, sql: string): Promise<void> {
  await phone.queryDatabase(sql);
  // The database file is written when the app commits, here to save and clear a draft.
  await phone.getField('Message').fill('draft');
  await phone.getField('Message').clear();
  await phone.relaunch();
  await expect(phone.getField('Message')).toBeVisible();
}
