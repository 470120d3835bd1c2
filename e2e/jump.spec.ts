import { getBubble, selectMessageAction } from './support/actionSteps';
import { expect, test } from './support/fixtures';
import { buildHistory, scrollToMessage } from './support/historySteps';
import { setPasscode, submitPasscode } from './support/lockSteps';
import type { Phone } from './support/Phone';

const MAX_CENTER_DISTANCE = 30;

async function expectHighlightedAtCenter(phone: Phone, text: string) {
  const list = phone.page.getByTestId('message-list');
  const highlightedRow = list.getByTestId('row-highlight').locator('..');
  await expect(highlightedRow).toContainText(text);
  await expect
    .poll(async () => {
      const [listBox, rowBox] = [await list.boundingBox(), await highlightedRow.boundingBox()];
      if (!listBox || !rowBox) return Infinity;
      return Math.abs(rowBox.y + rowBox.height / 2 - (listBox.y + listBox.height / 2));
    })
    .toBeLessThan(MAX_CENTER_DISTANCE);
}

async function jumpFromSearch(phone: Phone, text: string) {
  await phone.pressButton('Search');
  await phone.getField('Search messages').fill(text);
  await phone.page.getByTestId('history-row').filter({ hasText: text }).click();
  await expectHighlightedAtCenter(phone, text);
}

async function jumpToLatest(phone: Phone, latestText: string) {
  await phone.page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(phone.getMessageRow(latestText)).toBeInViewport({ ratio: 0.9 });
}

async function sendReply(phone: Phone, originalText: string) {
  await jumpFromSearch(phone, originalText);
  await selectMessageAction(getBubble(phone, originalText), 'Reply');
  await phone.sendText('About this');
}

function pressQuote(phone: Phone) {
  return phone.page.getByRole('button', { name: /^Reply to/ }).click();
}

test('a quote jumps to an original that is pages away, and does so again', async ({
  createPairedPhones,
}) => {
  const { initiator, joiner } = await createPairedPhones({ history: buildHistory(130) });
  await sendReply(joiner, 'Old 20.');
  await pressQuote(initiator);
  await expectHighlightedAtCenter(initiator, 'Old 20.');
  await jumpToLatest(initiator, 'About this');

  await pressQuote(initiator);

  await expectHighlightedAtCenter(initiator, 'Old 20.');
});

test('a quote flashes an original that is already loaded', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({
    history: buildHistory(45),
    reducedMotion: 'no-preference',
  });
  await sendReply(joiner, 'Old 12.');

  await pressQuote(initiator);

  await initiator.page.waitForFunction(() => {
    const highlight = document.querySelector('[data-testid="row-highlight"]');
    return highlight && Number(getComputedStyle(highlight).opacity) > 0;
  });
  await expect(initiator.page.getByTestId('row-highlight')).toHaveCSS('opacity', '0');
  await expectHighlightedAtCenter(initiator, 'Old 12.');
});

test('pages load in both directions after a jump', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: buildHistory(130) });
  await jumpFromSearch(joiner, 'Old 65.');

  await scrollToMessage(joiner, 'Old 1.', 'up');
  await scrollToMessage(joiner, 'Old 130.', 'down');

  await expect(joiner.getMessageRow('Old 129.')).toBeInViewport();
});

test('the oldest loaded message is centred too', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: buildHistory(70) });

  await jumpFromSearch(joiner, 'Old 21.');

  await expect(joiner.getMessageRow('Old 20.')).toBeInViewport();
});

test('a new message does not move the list after a jump', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({ history: buildHistory(45) });
  await jumpFromSearch(joiner, 'Old 12.');

  await initiator.sendText('Just arrived');

  await expect(joiner.getButton('Jump to latest, 1 unread')).toBeVisible();
  await expectHighlightedAtCenter(joiner, 'Old 12.');
});

test('unlocking does not repeat a jump', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: buildHistory(45) });
  await setPasscode(joiner, { locksOnBackground: true });
  await joiner.pressButton('Back');
  await jumpFromSearch(joiner, 'Old 12.');
  await joiner.moveToBackground();
  await joiner.moveToForeground();

  await submitPasscode(joiner);

  await expect(joiner.getMessageRow('Old 45.')).toBeInViewport({ ratio: 0.9 });
  await expect(joiner.getButton('Jump to latest')).toBeHidden();
});
