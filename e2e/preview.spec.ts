import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pairPhones } from './support/pairingSteps';
import { PhoneScreen } from './support/PhoneScreen';
import { openPreview } from './support/openPreview';

type PhoneTitle = 'Phone A' | 'Phone B';

const MESSAGE_KINDS = ['deleted', 'notice', 'photo', 'text', 'video', 'voice'];

let page: Page;

function getPhone(title: PhoneTitle): PhoneScreen {
  return new PhoneScreen(page.getByTitle(title).contentFrame());
}

async function pressControl(title: PhoneTitle, label: string): Promise<void> {
  await page.getByRole('region', { name: title }).getByText(label).click();
}

async function pairFramedPhones() {
  const initiator = getPhone('Phone A');
  const joiner = getPhone('Phone B');
  await pairPhones(initiator, joiner);
  return { initiator, joiner };
}

/** Returns one sorted list for each phone. */
function readMessageKinds() {
  const sql = 'SELECT DISTINCT kind FROM messages ORDER BY kind';
  const frames = page.mainFrame().childFrames();
  return Promise.all(
    frames.map((frame) =>
      frame.evaluate((sql) => window.deviceControls.device.queryDatabase(sql).flat(), sql),
    ),
  );
}

// A page load runs the bundle three times, so one worker runs these tests on one page.
test.describe.configure({ mode: 'default' });
test.slow();

test.beforeAll(async ({ browser, relay }) => {
  page = await browser.newPage({ viewport: { width: 1440, height: 980 } });
  await openPreview(page, { relay: relay.url });
  await page.getByRole('button', { name: 'Load demo conversation' }).waitFor();
});

test.afterEach(async () => {
  expect(await page.pageErrors({ filter: 'all' }), 'uncaught page errors').toEqual([]);
  await page.unrouteAll();
  for (const frame of page.mainFrame().childFrames()) {
    await frame.evaluate(() => window.deviceControls.device.isConnected.set(true));
    await frame.evaluate(() => window.deviceControls.resetStorage());
  }
});

test.afterAll(() => page.close());

test('two phones pair, chat, and keep their history', async () => {
  const { initiator, joiner } = await pairFramedPhones();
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
    await pressControl('Phone B', 'Background');
    await initiator.sendText('Good night');
    expectedRows.push(expect.stringContaining('Good night'));
    await page.getByRole('button', { name: 'New knock' }).click();
    await expect(joiner.getMessageRow('Good night')).toBeVisible();
  });

  await test.step('relaunch one phone from Settings', async () => {
    await initiator.pressButton('Settings');
    await expect(initiator.getField('Message')).toBeHidden();
    await pressControl('Phone A', 'Relaunch');
    await expect(initiator.getField('Message')).toBeVisible();
    await expect.poll(() => initiator.readMessageRows()).toEqual(expectedRows);
  });

  await test.step('reload the page', async () => {
    await page.reload();
    await expect.poll(() => initiator.readMessageRows()).toEqual(expectedRows);
    await expect.poll(() => joiner.readMessageRows()).toEqual(expectedRows);
  });
});

test('Airplane mode takes the phone offline', async () => {
  const phone = getPhone('Phone A');
  await phone.pressButton('Begin');

  await pressControl('Phone A', 'Airplane mode');

  await expect(phone.root.getByText(/offline/i)).toBeVisible();
});

test('Reset erases only its own phone', async () => {
  const resetPhone = getPhone('Phone A');
  const otherPhone = getPhone('Phone B');
  await resetPhone.pressButton('Begin');
  await otherPhone.pressButton('Begin');
  await expect(resetPhone.getButton('Create code')).toBeVisible();
  await expect(otherPhone.getButton('Create code')).toBeVisible();

  page.once('dialog', (dialog) => void dialog.accept());
  await pressControl('Phone A', 'Reset');
  await expect(resetPhone.getButton('Begin')).toBeVisible();
  await pressControl('Phone B', 'Relaunch');

  await expect(otherPhone.getButton('Create code')).toBeVisible();
});

test('the demo conversation loads on both phones and can be continued', async () => {
  const theo = getPhone('Phone A');
  const mira = getPhone('Phone B');

  await page.getByRole('button', { name: 'Load demo conversation' }).click();

  const progressBar = page.getByRole('progressbar', { name: 'Demo conversation' });
  await expect(progressBar).toBeVisible();
  await expect(progressBar).toBeHidden({ timeout: 60_000 });
  await expect(theo.getMessageRow('Tell me everything after dinner')).toBeVisible();
  expect(await readMessageKinds()).toEqual([MESSAGE_KINDS, MESSAGE_KINDS]);
  await mira.sendText('Calling in ten');
  await expect(theo.getMessageRow('Calling in ten')).toBeVisible();
});

test('the demo reports a relay that it cannot reach', async ({ relay }) => {
  await page.route(`${relay.url}/**`, (route) => route.abort());

  await page.getByRole('button', { name: 'Load demo conversation' }).click();

  await expect(page.getByRole('alert')).toContainText('is unreachable');
});
