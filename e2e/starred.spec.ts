import type { HistoryMessage } from './support/createPairedStorage';
import { test as baseTest, expect } from './support/fixtures';
import { deleteMessage, getBubble, selectMessageAction } from './support/actionSteps';
import type { Phone } from './support/Phone';

const STARRED_TEXT = 'The door code is 4812';

const HISTORY: HistoryMessage[] = [
  { sender: 'initiator', text: STARRED_TEXT },
  { sender: 'initiator', text: 'See you there' },
];

const test = baseTest.extend<{ joiner: Phone }>({
  joiner: async ({ createPairedPhone }, provide) => {
    const joiner = await createPairedPhone('joiner', { history: HISTORY });
    await starMessageAndOpenList(joiner);
    await provide(joiner);
  },
});

function getRows(phone: Phone) {
  return phone.page.getByTestId('history-row');
}

function getEmptyHeading(phone: Phone) {
  return phone.page.getByRole('heading', { name: 'Nothing starred yet' });
}

async function starMessageAndOpenList(phone: Phone): Promise<void> {
  await selectMessageAction(getBubble(phone, STARRED_TEXT), 'Star');
  await phone.pressButton('Settings');
  await phone.pressButton('Starred messages');
  await expect(getRows(phone)).not.toHaveCount(0);
}

test('lists only starred messages', async ({ joiner }) => {
  await expect(getRows(joiner)).toHaveText([new RegExp(STARRED_TEXT)]);
});

test('unstarring removes the row', async ({ joiner }) => {
  await joiner.pressButton('Unstar');

  await expect(getEmptyHeading(joiner)).toBeVisible();
});

test('a failed unstar is reported and keeps the row', async ({ joiner }) => {
  await joiner.setFault('isDiskFull', true);

  await joiner.pressButton('Unstar');

  await expect(joiner.page.getByText("The star couldn't be removed")).toBeVisible();
  await expect(getRows(joiner)).toHaveCount(1);
});

test('a row jumps to its message', async ({ joiner }) => {
  await getRows(joiner).click();

  await expect(joiner.getMessageRow(STARRED_TEXT)).toBeInViewport();
});

test('a message deleted for both leaves the list', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({ history: HISTORY });
  await starMessageAndOpenList(joiner);

  await deleteMessage(getBubble(initiator, STARRED_TEXT), 'both');

  await expect(getEmptyHeading(joiner)).toBeVisible();
});
