import { test as baseTest, expect, type PairedPhones } from './support/fixtures';
import { deleteMessage, getBubble, selectMessageAction } from './support/actionSteps';
import type { Phone } from './support/Phone';

const STARRED_TEXT = 'The door code is 4812';

const test = baseTest.extend<{ phones: PairedPhones }>({
  // The joiner has starred STARRED_TEXT and opened the list.
  phones: async ({ createPairedPhones }, provide) => {
    const phones = await createPairedPhones({
      history: [
        { sender: 'initiator', text: STARRED_TEXT },
        { sender: 'initiator', text: 'See you there' },
      ],
    });
    await selectMessageAction(getBubble(phones.joiner, STARRED_TEXT), 'Star');
    await openStarred(phones.joiner);
    await expect(getRows(phones.joiner)).not.toHaveCount(0);
    await provide(phones);
  },
});

function getRows(phone: Phone) {
  return phone.page.getByTestId('history-row');
}

function getEmptyHeading(phone: Phone) {
  return phone.page.getByRole('heading', { name: 'Nothing starred yet' });
}

async function openStarred(phone: Phone): Promise<void> {
  await phone.pressButton('Settings');
  await phone.pressButton('Starred messages');
}

test('lists only starred messages', async ({ phones: { joiner } }) => {
  await expect(getRows(joiner)).toHaveText([new RegExp(STARRED_TEXT)]);
});

test('unstarring removes the row', async ({ phones: { joiner } }) => {
  await joiner.pressButton('Unstar');

  await expect(getEmptyHeading(joiner)).toBeVisible();
});

test('a failed unstar is reported and keeps the row', async ({ phones: { joiner } }) => {
  await joiner.setFault('isDiskFull', true);

  await joiner.pressButton('Unstar');

  await expect(joiner.page.getByText("The star couldn't be removed")).toBeVisible();
  await expect(getRows(joiner)).toHaveCount(1);
});

test('a row jumps to its message', async ({ phones: { joiner } }) => {
  await getRows(joiner).click();

  await expect(joiner.getMessageRow(STARRED_TEXT)).toBeInViewport();
});

test('a message deleted for both leaves the list', async ({ phones: { initiator, joiner } }) => {
  await deleteMessage(getBubble(initiator, STARRED_TEXT), 'both');

  await expect(getEmptyHeading(joiner)).toBeVisible();
});
