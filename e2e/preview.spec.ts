import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pairPhones } from './support/pairingSteps';
import { PhoneScreen } from './support/PhoneScreen';
import { openPreview } from './support/openPreview';

type PhoneTitle = 'Phone A' | 'Phone B';

function getPhone(page: Page, title: PhoneTitle): PhoneScreen {
  return new PhoneScreen(page.getByTitle(title).contentFrame());
}

async function pressControl(page: Page, title: PhoneTitle, label: string): Promise<void> {
  await page.getByRole('region', { name: title }).getByText(label).click();
}

async function pairFramedPhones(page: Page) {
  const initiator = getPhone(page, 'Phone A');
  const joiner = getPhone(page, 'Phone B');
  await pairPhones(initiator, joiner);
  return { initiator, joiner };
}

test.use({ viewport: { width: 1440, height: 980 } });
// Every test loads the bundle three times: for the page and for each phone.
test.slow();

test.beforeEach(async ({ page, relay }) => {
  await openPreview(page, { relay: relay.url });
});

test('two phones pair, chat, and keep their history', async ({ page }) => {
  const { initiator, joiner } = await pairFramedPhones(page);
  const expectedRows = [
    expect.stringContaining('Are you there?'),
    expect.stringContaining('Right here'),
  ];

  await test.step('exchange messages', async () => {
    await initiator.sendText('Are you there?');
    await expect(joiner.getMessageRow('Are you there?')).toBeVisible();
    await joiner.sendText('Right here');
    await expect.poll(() => initiator.readMessageRows()).toEqual(expectedRows);
  });

  await test.step('open a notification from the home screen', async () => {
    await pressControl(page, 'Phone B', 'Background');
    await initiator.sendText('Good night');
    expectedRows.push(expect.stringContaining('Good night'));
    await page.getByRole('button', { name: 'New knock' }).click();
    await expect(joiner.getMessageRow('Good night')).toBeVisible();
  });

  await test.step('relaunch one phone from Settings', async () => {
    await initiator.pressButton('Settings');
    await expect(initiator.getField('Message')).toBeHidden();
    await pressControl(page, 'Phone A', 'Relaunch');
    await expect(initiator.getField('Message')).toBeVisible();
    await expect.poll(() => initiator.readMessageRows()).toEqual(expectedRows);
  });

  await test.step('reload the page', async () => {
    await page.reload();
    await expect.poll(() => initiator.readMessageRows()).toEqual(expectedRows);
    await expect.poll(() => joiner.readMessageRows()).toEqual(expectedRows);
  });
});

test('Airplane mode takes the phone offline', async ({ page }) => {
  const phone = getPhone(page, 'Phone A');
  await phone.pressButton('Begin');

  await pressControl(page, 'Phone A', 'Airplane mode');

  await expect(phone.root.getByText(/offline/i)).toBeVisible();
});

test('Reset erases only its own phone', async ({ page }) => {
  const resetPhone = getPhone(page, 'Phone A');
  const otherPhone = getPhone(page, 'Phone B');
  await resetPhone.pressButton('Begin');
  await otherPhone.pressButton('Begin');
  await expect(resetPhone.getButton('Create code')).toBeVisible();
  await expect(otherPhone.getButton('Create code')).toBeVisible();

  page.once('dialog', (dialog) => void dialog.accept());
  await pressControl(page, 'Phone A', 'Reset');
  await expect(resetPhone.getButton('Begin')).toBeVisible();
  await pressControl(page, 'Phone B', 'Relaunch');

  await expect(otherPhone.getButton('Create code')).toBeVisible();
});

test('the demo conversation loads on both phones and can be continued', async ({ page }) => {
  const theo = getPhone(page, 'Phone A');
  const mira = getPhone(page, 'Phone B');

  await page.getByRole('button', { name: 'Load demo conversation' }).click();

  const progressBar = page.getByRole('progressbar', { name: 'Demo conversation' });
  await expect(progressBar).toBeVisible();
  await expect(progressBar).toBeHidden({ timeout: 60_000 });
  await expect(theo.getMessageRow('Tell me everything after dinner')).toBeVisible();
  await mira.sendText('Calling in ten');
  await expect(theo.getMessageRow('Calling in ten')).toBeVisible();
});

test('the demo reports a relay that it cannot reach', async ({ page, relay }) => {
  await page.route(`${relay.url}/**`, (route) => route.abort());

  await page.getByRole('button', { name: 'Load demo conversation' }).click();

  await expect(page.getByRole('alert')).toContainText('is unreachable');
});
