import { expect, test } from './support/fixtures';
import { buildHistory, scrollToMessage } from './support/historySteps';
import { getSwitch } from './support/lockSteps';
import type { Phone } from './support/Phone';

function getTypingBubble(phone: Phone) {
  return phone.page.getByRole('img', { name: 'Your person is typing' });
}

function getTypingSubtitle(phone: Phone) {
  return phone.page.getByText('typing…');
}

test('typing shows in the other phone’s header and list', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({ history: buildHistory(30) });

  await initiator.getField('Message').fill('On my w');

  await expect(getTypingSubtitle(joiner)).toBeVisible();
  await expect(getTypingBubble(joiner)).toBeInViewport({ ratio: 0.9 });
});

test('clearing the composer removes the indicator', async ({
  pairedPhones: { initiator, joiner },
}) => {
  await initiator.getField('Message').fill('On my w');
  await expect(getTypingSubtitle(joiner)).toBeVisible();

  await initiator.getField('Message').clear();

  await expect(joiner.page.getByText('Just the two of you')).toBeVisible();
});

test.describe('a message that replaces the bubble', () => {
  const TEXT = 'On\nmy\nway\nhome';
  let reader: Phone;

  test.beforeEach(async ({ createPairedPhones }) => {
    const { initiator, joiner } = await createPairedPhones({ history: buildHistory(30) });
    reader = joiner;
    await initiator.getField('Message').fill(TEXT);
    await expect(getTypingBubble(reader)).toBeInViewport({ ratio: 1 });
    await initiator.pressButton('Send');
    await expect(reader.getMessageRow(TEXT)).toBeVisible();
  });

  test('is scrolled into view', async () => {
    await expect(getTypingBubble(reader)).toBeHidden();
    await expect(reader.getMessageRow(TEXT)).toBeInViewport({ ratio: 0.9 });
  });

  test('is marked as read', async () => {
    await expect
      .poll(() => reader.queryDatabase('SELECT body FROM messages WHERE read_at IS NULL'))
      .toEqual([]);
  });
});

test('the bubble does not move a reader who has scrolled up', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({ history: buildHistory(30) });
  await scrollToMessage(joiner, 'Old 5.', 'up');
  const expectedBox = await joiner.getMessageRow('Old 5.').boundingBox();

  await initiator.getField('Message').fill('On my w');

  await expect(getTypingSubtitle(joiner)).toBeVisible();
  await expect(joiner.getButton('Jump to latest')).toBeVisible();
  expect(await joiner.getMessageRow('Old 5.').boundingBox()).toEqual(expectedBox);
});

test('a phone with the indicator off does not report typing', async ({
  pairedPhones: { initiator, joiner },
}) => {
  await initiator.pressButton('Settings');
  await getSwitch(initiator, 'Typing indicator').click();
  await expect(getSwitch(initiator, 'Typing indicator')).not.toBeChecked();
  await initiator.pressButton('Back');

  await initiator.getField('Message').fill('On my w');

  // The receipt follows the route that a typing update would have taken before it.
  await joiner.sendText('Are you close?');
  await expect(joiner.page.getByRole('img', { name: 'Delivered' })).toBeVisible();
  expect(await getTypingSubtitle(joiner).count()).toBe(0);
});
