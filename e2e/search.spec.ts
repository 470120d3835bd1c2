import { range } from 'es-toolkit';

import type { HistoryMessage } from './support/createPairedStorage';
import { expect, test } from './support/fixtures';
import { deleteMessage, getBubble } from './support/actionSteps';
import type { Phone } from './support/Phone';
import { arrangeHourTimer } from './support/settingsSteps';

const HOUR_MS = 3_600_000;

const MATCH_CASES = [
  { name: 'accents', text: 'Meet at the café', query: 'cafe', expected: 'café' },
  { name: 'Arabic', text: 'أراك عند البحر غدا', query: 'البحر', expected: 'البحر' },
  { name: 'emoji', text: 'Sleep well🌙', query: '🌙', expected: '🌙' },
];

/** More than one page of results, and more than the first window of the conversation. */
const LONG_HISTORY = buildHistory(range(70).map((index) => `Note ${index}.`));

function buildHistory(texts: string[]): HistoryMessage[] {
  return texts.map((text) => ({ sender: 'initiator', text }));
}

function getResults(phone: Phone) {
  return phone.page.getByTestId('history-row');
}

async function searchMessages(phone: Phone, query: string): Promise<void> {
  await phone.pressButton('Search');
  await phone.getField('Search messages').fill(query);
}

for (const { name, text, query, expected } of MATCH_CASES) {
  test(`highlights a match with ${name}`, async ({ createPairedPhone }) => {
    const joiner = await createPairedPhone('joiner', {
      history: buildHistory([text, 'Home soon 🌊']),
    });

    await searchMessages(joiner, query);

    await expect(getResults(joiner)).toContainText(text);
    await expect(getResults(joiner).getByTestId('match')).toHaveText(expected);
  });
}

test('opens with the field focused', async ({ pairedPhone: phone }) => {
  await phone.pressButton('Search');

  await expect(phone.getField('Search messages')).toBeFocused();
});

test('reports that nothing matches', async ({ pairedPhone: phone }) => {
  await searchMessages(phone, 'ferry');

  await expect(phone.page.getByRole('heading', { name: 'No results' })).toBeVisible();
});

test('aligns a right-to-left result to the right', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: buildHistory(['صباح الخير']) });

  await searchMessages(joiner, 'صباح');

  await expect(getResults(joiner).getByText('صباح الخير')).toHaveCSS('text-align', 'right');
});

test('displays a thumbnail for a matching caption', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', {
    history: [{ sender: 'initiator', media: 'sunset', caption: 'Our view for June' }],
  });

  await searchMessages(joiner, 'june');

  await expect(getResults(joiner).getByTestId('thumbnail')).toBeVisible();
});

test('loads the next page at the end of the list', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: LONG_HISTORY });
  await searchMessages(joiner, 'note');
  await joiner.page.getByText('50+ results').hover();

  await joiner.page.mouse.wheel(0, 10_000);

  await expect(joiner.page.getByText('70 results')).toBeAttached();
});

test('a message deleted for both leaves the results', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({
    history: buildHistory(['Ferry at six', 'Ferry at nine']),
  });
  await searchMessages(joiner, 'ferry');
  await expect(getResults(joiner)).toHaveCount(2);

  await deleteMessage(getBubble(initiator, 'Ferry at six'), 'both');

  await expect(getResults(joiner)).toHaveText([/Ferry at nine/]);
});

test('a message first displayed in the results disappears from them', async ({
  createPairedPhones,
}) => {
  const { initiator, joiner } = await createPairedPhones({ arrange: arrangeHourTimer });
  await searchMessages(joiner, 'ferry');
  await initiator.sendText('Ferry at six');
  const timerSql = 'SELECT id FROM messages WHERE expires_at IS NOT NULL';
  await expect.poll(() => joiner.queryDatabase(timerSql)).toHaveLength(1);

  await joiner.advanceClock(HOUR_MS);

  await expect(joiner.page.getByRole('heading', { name: 'No results' })).toBeVisible();
});
