import { expect, test } from './fixtures';
import { scrollToMessage } from '../support/historySteps';
import { setPasscode, submitPasscode, submitWrongPasscodes } from '../support/lockSteps';
import type { Phone } from '../support/Phone';
import { requestUnpair } from '../support/unpairSteps';
import { captureState } from './captureState';
import { rewriteHistory } from './rewriteHistory';

async function erasePhone(phone: Phone) {
  await setPasscode(phone);
  await phone.relaunch();
  await submitWrongPasscodes(phone, 9);
  await submitPasscode(phone, 'wrong passcode');
}

test('chat with a conversation', async ({ createDemoPhones }) => {
  const { theo, mira } = await createDemoPhones();
  await expect(theo.getMessageRow('after dinner')).toBeInViewport();
  await captureState(theo, 'chat/conversation');

  await theo.kill();
  await mira.sendText('Dinner was grilled octopus and far too much bread');
  await mira.sendText('Are you still up?');
  await theo.relaunch();
  await expect(theo.page.getByText('New messages', { exact: true })).toBeInViewport();
  await captureState(theo, 'chat/unread-marker');

  await scrollToMessage(theo, 'Obviously yes', 'up');
  await mira.sendText('Call me when you can');
  await expect(theo.page.getByRole('button', { name: 'unread' })).toBeVisible();
  await captureState(theo, 'chat/scrolled-up');

  await theo.page.getByRole('button', { name: 'Jump to latest' }).click();
  await erasePhone(mira);
  await expect(theo.page.getByText('no longer paired')).toBeVisible();
  await captureState(theo, 'chat/other-phone-erased');
});

test('chat while the peer types', async ({ createDemoPhones }) => {
  const { theo, mira } = await createDemoPhones();
  const field = mira.getField('Message');
  // The indicator expires, so the peer types until the capture ends.
  const intervalId = setInterval(() => void field.press('a'), 1000);
  try {
    await expect(theo.page.getByLabel('Mira is typing')).toBeVisible();
    await captureState(theo, 'chat/typing');
  } finally {
    clearInterval(intervalId);
  }
});

test('chat banners', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();
  await theo.setAirplaneMode(true);
  await theo.sendText('This will reach you when I dock');
  await captureState(theo, 'chat/offline');

  await theo.page.context().setOffline(true);
  try {
    await theo.setAirplaneMode(false);
    await expect(theo.page.getByText("Can't reach Sotto")).toBeVisible();
    await captureState(theo, 'chat/relay-unreachable');
  } finally {
    await theo.page.context().setOffline(false);
  }

  await theo.setPermission('notifications', 'denied');
  await theo.relaunch();
  await expect(theo.page.getByText('Notifications are off')).toBeVisible();
  await captureState(theo, 'chat/notifications-off');

  await theo.pressButton('Dismiss');
  await requestUnpair(theo);
  await theo.relaunch();
  await expect(theo.page.getByText('You asked to end the pairing')).toBeVisible();
  await captureState(theo, 'chat/unpair-pending');
});

test('chat without messages', async ({ pairedPhones: { initiator, joiner } }) => {
  await captureState(initiator, 'chat/empty');

  await erasePhone(joiner);
  await expect(initiator.page.getByText('no longer paired')).toBeVisible();
  await captureState(initiator, 'chat/empty-read-only');
});

test('chat with an unreadable history', async ({ pairedPhones: { initiator } }) => {
  await rewriteHistory(initiator, 'ALTER TABLE messages RENAME COLUMN read_at TO renamed');

  await expect(initiator.page.getByText("Messages didn't load")).toBeVisible();
  await captureState(initiator, 'chat/load-error');
});
