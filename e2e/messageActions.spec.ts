import {
  deleteMessage,
  getBubble,
  openMessageMenu,
  selectMessageAction,
} from './support/actionSteps';
import type { HistoryMessage } from './support/createPairedStorage';
import { expect, test as baseTest, type PairedPhones } from './support/fixtures';
import { getMediaScreen } from './support/mediaSteps';
import { startDrag } from './support/voiceSteps';

const TEXT = 'Dinner at seven?';
const REPLY = 'See you there';
const CAPTION = 'Our view for June';
const HISTORY: HistoryMessage[] = [{ sender: 'initiator', text: TEXT }];

/** Each fixture holds HISTORY. `initiator` and `joiner` launch only that phone. */
const test = baseTest.extend<PairedPhones & { phones: PairedPhones }>({
  phones: async ({ createPairedPhones }, provide) =>
    provide(await createPairedPhones({ history: HISTORY })),
  initiator: async ({ createPairedPhone }, provide) =>
    provide(await createPairedPhone('initiator', { history: HISTORY })),
  joiner: async ({ createPairedPhone }, provide) =>
    provide(await createPairedPhone('joiner', { history: HISTORY })),
});

test.describe('reply', () => {
  test('a swipe starts a reply, which arrives with its quote', async ({
    phones: { initiator, joiner },
  }) => {
    const drag = await startDrag(getBubble(joiner, TEXT));
    await drag.moveBy({ x: 150 });
    await drag.release();
    await expect(joiner.page.getByTestId('composer-quote')).toContainText(TEXT);

    await joiner.sendText(REPLY);

    await expect(getBubble(initiator, REPLY)).toContainText(TEXT);
  });

  test('a cancelled reply has no quote', async ({ phones: { initiator, joiner } }) => {
    await selectMessageAction(getBubble(joiner, TEXT), 'Reply');

    await joiner.pressButton('Cancel reply');
    await joiner.sendText(REPLY);

    await expect(getBubble(initiator, REPLY)).not.toContainText(TEXT);
  });

  test('deleting the original removes its text from the quote', async ({
    phones: { initiator, joiner },
  }) => {
    await selectMessageAction(getBubble(joiner, TEXT), 'Reply');
    await joiner.sendText(REPLY);
    await expect(getBubble(initiator, REPLY)).toContainText(TEXT);

    await deleteMessage(getBubble(initiator, TEXT).filter({ hasNotText: REPLY }), 'both');

    for (const phone of [initiator, joiner]) {
      await expect(getBubble(phone, REPLY)).toContainText('Original message deleted');
      await expect(phone.page.getByText(TEXT)).toHaveCount(0);
    }
  });
});

test.describe('reactions', () => {
  test('an emoji from the picker reaches the other phone', async ({
    phones: { initiator, joiner },
  }) => {
    await openMessageMenu(getBubble(joiner, TEXT));
    await joiner.pressButton('More reactions');

    await joiner.getField('Search emoji').fill('pizza');
    await joiner.pressButton('pizza');

    await expect(initiator.page.getByLabel('Your person reacted 🍕')).toBeVisible();
  });

  test('the picker applies the chosen skin tone', async ({ phones: { initiator, joiner } }) => {
    await openMessageMenu(getBubble(joiner, TEXT));
    await joiner.pressButton('More reactions');

    await joiner.pressButton('Skin tone');
    await joiner.page.getByRole('radio', { name: 'Medium', exact: true }).click();
    await joiner.pressButton('waving hand');

    await expect(initiator.page.getByLabel('Your person reacted 👋🏽')).toBeVisible();
  });

  test('a tap on an own reaction removes it from both phones', async ({
    phones: { initiator, joiner },
  }) => {
    await openMessageMenu(getBubble(joiner, TEXT));
    await joiner.pressButton('React with 👍');
    await expect(initiator.getMessageRow(TEXT)).toContainText('👍');

    await joiner.pressButton('Remove your reaction 👍');

    await expect(joiner.getMessageRow(TEXT)).not.toContainText('👍');
    await expect(initiator.getMessageRow(TEXT)).not.toContainText('👍');
  });
});

test.describe('edit', () => {
  test('an edit made offline arrives later, marked as edited', async ({
    phones: { initiator, joiner },
  }) => {
    await initiator.setAirplaneMode(true);
    await selectMessageAction(getBubble(initiator, TEXT), 'Edit');
    await initiator.getField('Message').fill('Dinner at eight?');
    await initiator.pressButton('Save edit');
    await expect(getBubble(initiator, 'Dinner at eight?')).toBeVisible();
    await expect(getBubble(joiner, TEXT)).toBeVisible();

    await initiator.setAirplaneMode(false);

    await expect(getBubble(joiner, 'Dinner at eight?')).toContainText(/edited/i);
  });

  test('the draft returns after an edit', async ({ initiator }) => {
    await initiator.getField('Message').fill('Unsent draft');
    await selectMessageAction(getBubble(initiator, TEXT), 'Edit');
    await initiator.getField('Message').fill('Dinner at eight?');

    await initiator.pressButton('Save edit');

    await expect(initiator.getField('Message')).toHaveValue('Unsent draft');
  });

  test('an edit ends when its message is deleted', async ({ initiator }) => {
    await selectMessageAction(getBubble(initiator, TEXT), 'Edit');
    await expect(initiator.getField('Message')).toHaveValue(TEXT);

    await deleteMessage(getBubble(initiator, TEXT), 'me');

    await expect(initiator.getField('Message')).toHaveValue('');
  });
});

test.describe('delete', () => {
  test('deleting for me leaves the message on the other phone', async ({
    phones: { initiator, joiner },
  }) => {
    await deleteMessage(getBubble(initiator, TEXT), 'me');
    await initiator.sendText(REPLY);
    await expect(getBubble(joiner, REPLY)).toBeVisible();

    await expect(getBubble(initiator, TEXT)).toBeHidden();
    await expect(getBubble(joiner, TEXT)).toBeVisible();
  });

  test('an incoming message cannot be deleted for both', async ({ joiner }) => {
    await selectMessageAction(getBubble(joiner, TEXT), 'Delete');

    await expect(joiner.getButton('Delete for me')).toBeVisible();
    await expect(joiner.getButton('Delete for both')).toBeHidden();
  });

  test('deleting a photo offline removes its files from both phones', async ({
    createPairedPhones,
  }) => {
    const { initiator, joiner } = await createPairedPhones({
      history: [{ sender: 'initiator', media: 'sunset', caption: CAPTION }],
    });
    expect(await joiner.listPrivateFiles()).not.toEqual([]);
    await initiator.setAirplaneMode(true);

    await deleteMessage(getBubble(initiator, CAPTION), 'both');
    await initiator.setAirplaneMode(false);

    for (const phone of [initiator, joiner]) {
      await expect(getBubble(phone, 'Message deleted')).toBeVisible();
      await expect.poll(() => phone.listPrivateFiles()).toEqual([]);
    }
  });
});

test('Copy writes the text to the clipboard', async ({ joiner }) => {
  await joiner.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await selectMessageAction(getBubble(joiner, TEXT), 'Copy');

  await expect(joiner.page.getByText('Copied')).toBeVisible();
  expect(await joiner.page.evaluate(() => navigator.clipboard.readText())).toBe(TEXT);
  await joiner.page.context().clearPermissions();
});

test('a star stays on the phone that set it', async ({ phones: { initiator, joiner } }) => {
  await selectMessageAction(getBubble(joiner, TEXT), 'Star');
  await joiner.sendText(REPLY);
  await expect(getBubble(initiator, REPLY)).toBeVisible();

  await expect(getBubble(joiner, TEXT).getByLabel(/starred/i)).toBeVisible();
  await expect(getBubble(initiator, TEXT).getByLabel(/starred/i)).toBeHidden();
});

test.describe('gestures', () => {
  test('a long press on a photo does not open the viewer', async ({ createPairedPhone }) => {
    const joiner = await createPairedPhone('joiner', {
      history: [{ sender: 'initiator', media: 'sunset' }],
    });

    await selectMessageAction(joiner.getButton('Photo'), 'Reply');

    await expect(joiner.page.getByTestId('composer-quote')).toContainText('Photo');
    await expect(getMediaScreen(joiner)).toBeHidden();
  });

  test('a drag on a waveform seeks and starts no reply', async ({ createPairedPhone }) => {
    const joiner = await createPairedPhone('joiner', {
      history: [{ sender: 'initiator', media: 'voice' }],
    });
    const seekBar = joiner.page.getByLabel('Voice note position');

    const drag = await startDrag(seekBar);
    await drag.moveBy({ x: 150 });
    await drag.release();

    await expect(seekBar).not.toHaveAttribute('aria-valuetext', /^0:00/);
    await expect(joiner.page.getByTestId('composer-quote')).toBeHidden();
  });

  test('the menu of a long message fits a small screen', async ({ createPairedPhone }) => {
    const initiator = await createPairedPhone('initiator', {
      viewport: { width: 320, height: 568 },
      history: [{ sender: 'initiator', text: `${TEXT}\n`.repeat(60) }],
    });

    await openMessageMenu(getBubble(initiator, TEXT));

    await expect(initiator.getButton('More reactions')).toBeInViewport({ ratio: 1 });
    await expect(initiator.page.getByRole('menu')).toBeInViewport({ ratio: 1 });
  });
});
