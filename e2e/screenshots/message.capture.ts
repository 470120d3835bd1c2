import type { Locator } from '@playwright/test';

import {
  deleteMessage,
  getBubble,
  openMessageMenu,
  selectMessageAction,
} from '../support/actionSteps';
import { expect, test } from './fixtures';
import { sendPickedFiles } from '../support/mediaSteps';
import type { Phone } from '../support/Phone';
import { applyVariant, captureState, getScreenshotPath, VARIANTS } from './captureState';
import { rewriteHistory } from './rewriteHistory';

async function captureMenu(phone: Phone, target: Locator, name: string) {
  await openMessageMenu(target);
  await captureState(phone, name);
  await phone.getButton('Close menu').click({ position: { x: 2, y: 2 } });
}

test('message contents', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({
    history: [
      { sender: 'joiner', text: 'What about here in June? https://en.wikipedia.org/wiki/Amorgos' },
      { sender: 'initiator', text: '😍🌊' },
      { sender: 'initiator', text: 'اشتقت إليكِ كثيرًا' },
      { sender: 'joiner', text: 'وأنا أكثر يا حبيبي!' },
    ],
  });
  await captureState(initiator, 'message/link-emoji-right-to-left');

  await joiner.sendText('Wrong ferry, ignore that');
  await deleteMessage(getBubble(joiner, 'Wrong ferry'), 'both');
  await joiner.sendText('The ferry leaves from gate E7');
  await selectMessageAction(getBubble(initiator, 'gate E7'), 'Star');
  await selectMessageAction(getBubble(initiator, 'gate E7'), 'Reply');
  await initiator.sendText('Meet you there at six');
  await selectMessageAction(initiator.page.getByText('Meet you there'), 'Edit');
  await initiator.getField('Message').fill('Meet you there at seven');
  await initiator.pressButton('Save edit');
  await openMessageMenu(joiner.page.getByText('there at seven'));
  await joiner.pressButton('React with ❤️');
  await expect(initiator.page.getByLabel('reacted ❤️')).toBeVisible();
  await captureState(initiator, 'message/deleted-starred-reply-edited-reaction');
});

test('message statuses', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({
    history: [
      { sender: 'joiner', text: 'From a newer version' },
      { sender: 'initiator', text: 'Still there?' },
      { sender: 'initiator', text: 'Made the ferry' },
    ],
  });
  await joiner.kill();
  await rewriteHistory(
    initiator,
    `UPDATE messages SET kind = 'unsupported' WHERE body = 'From a newer version';
     UPDATE messages SET status = 'failed' WHERE body = 'Still there?'`,
  );
  await initiator.sendText('Leaving the harbour');
  await expect(initiator.page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await initiator.setAirplaneMode(true);
  await initiator.sendText('No signal out here');
  await captureState(initiator, 'message/statuses-unsupported');

  await captureMenu(initiator, getBubble(initiator, 'Still there?'), 'message/menu-failed');
  await captureMenu(initiator, getBubble(initiator, 'Update Sotto'), 'message/menu-unsupported');

  await initiator.setAirplaneMode(false);
  await initiator.stallChunks();
  await sendPickedFiles(initiator, ['sunset'], 'From the deck');
  await captureMenu(initiator, initiator.page.getByText('From the deck'), 'message/menu-uploading');
});

test('message menu', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();
  await captureMenu(theo, getBubble(theo, 'three times'), 'message/menu');

  await selectMessageAction(getBubble(theo, 'three times'), 'Delete');
  await expect(theo.getButton('Cancel')).toBeInViewport();
  await captureState(theo, 'message/delete');
  await theo.pressButton('Cancel');

  await captureMenu(theo, theo.page.getByText('guesthouse sent this'), 'message/menu-video');
});

test('message toast', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();

  // A toast ends sooner than `captureState`, so each variant has a toast of its own.
  for (const variant of VARIANTS) {
    await applyVariant(theo.page, variant);
    await selectMessageAction(getBubble(theo, 'three times'), 'Copy');
    await expect(theo.page.getByText('Copied')).toBeVisible();
    await expect(theo.getButton('Close menu')).toBeHidden();
    const path = getScreenshotPath(variant.name, 'message/copied');
    await theo.page.screenshot({ path, animations: 'disabled' });
  }
});

test('message emoji picker', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();
  await openMessageMenu(getBubble(theo, 'three times'));
  await theo.pressButton('More reactions');
  await expect(theo.getButton('grinning face')).toBeInViewport();
  await captureState(theo, 'message/emoji-picker');

  await theo.page.getByRole('tab', { name: 'People' }).click();
  await theo.pressButton('Skin tone');
  await captureState(theo, 'message/emoji-skin-tones');

  await theo.page.getByRole('radio', { name: 'Medium', exact: true }).click();
  await theo.getField('Search emoji').fill('amorgos');
  await captureState(theo, 'message/emoji-no-results');
});
