import type { HistoryMessage } from './support/createPairedStorage';
import { test as baseTest, expect } from './support/fixtures';
import { getMediaScreen, openStorage, sendPickedFiles } from './support/mediaSteps';
import { deleteMessage, getBubble } from './support/actionSteps';
import type { Phone } from './support/Phone';
import { arrangeHourTimer } from './support/settingsSteps';

const HOUR_MS = 3_600_000;

const HISTORY: HistoryMessage[] = [
  { sender: 'initiator', media: 'voice' },
  { sender: 'initiator', media: 'video', caption: 'Waves' },
  { sender: 'initiator', media: 'sunset', caption: 'Sunset' },
];

const test = baseTest.extend<{ joiner: Phone }>({
  // The joiner has received HISTORY and opened the gallery.
  joiner: async ({ createPairedPhone }, provide) => {
    const joiner = await createPairedPhone('joiner', { history: HISTORY });
    await openStorage(joiner);
    await provide(joiner);
  },
});

function getTile(phone: Phone, caption: string) {
  return phone.page.getByTestId('gallery-tile').and(phone.page.getByLabel(caption));
}

/** Returns the total size of the attachments that satisfy the SQL `condition`. */
async function readSizeLabel(phone: Phone, condition: string): Promise<string> {
  const rows = await phone.queryDatabase(
    `SELECT total(attachment ->> 'sizeBytes') FROM messages WHERE ${condition}`,
  );
  return `${Math.ceil(Number(rows[0]?.[0]) / 1024)} KB`;
}

/** Ends at the confirmation. */
async function requestVideoDeletion(phone: Phone): Promise<void> {
  await phone.pressButton('Select');
  await getTile(phone, 'Waves').check();
  await phone.pressButton('Delete');
}

async function openPhoto(phone: Phone): Promise<void> {
  await getTile(phone, 'Sunset').click();
  await expect(getMediaScreen(phone).getByTestId('full-photo')).toBeVisible();
}

test('displays the space that media uses', async ({ joiner }) => {
  const expectedLabel = await readSizeLabel(joiner, 'attachment IS NOT NULL');

  await expect(joiner.page.getByTestId('space-used')).toHaveText(expectedLabel);
});

test('the gallery decrypts only thumbnails', async ({ joiner }) => {
  await expect(joiner.page.getByTestId('gallery-tile').getByTestId('thumbnail')).toHaveCount(2);

  expect(await joiner.listTemporaryFiles()).toEqual([]);
});

test('the largest-first view lists every kind by size', async ({ joiner }) => {
  const kinds = await joiner.queryDatabase(
    "SELECT kind FROM messages WHERE attachment IS NOT NULL ORDER BY attachment ->> 'sizeBytes' DESC",
  );

  await joiner.page.getByRole('tab', { name: 'Largest first' }).click();

  const expectedTexts = kinds.map(([kind]) => new RegExp(String(kind), 'i'));
  await expect(joiner.page.getByTestId('history-row')).toHaveText(expectedTexts);
});

test('the confirmation names the space that is freed', async ({ joiner }) => {
  const expectedLabel = await readSizeLabel(joiner, "kind = 'video'");

  await requestVideoDeletion(joiner);

  await expect(joiner.page.getByText(`This frees ${expectedLabel}.`)).toBeVisible();
});

test('deleting removes the files from this phone only', async ({ createPairedPhones }) => {
  const { initiator, joiner } = await createPairedPhones({ history: HISTORY });
  await openStorage(joiner);
  const videoId = String(
    await joiner.queryDatabase("SELECT id FROM messages WHERE kind = 'video'"),
  );
  const hasVideoFile = async (phone: Phone) =>
    (await phone.listPrivateFiles()).some((path) => path.includes(videoId));
  await requestVideoDeletion(joiner);

  await joiner.pressButton('Delete for me');

  await expect(getTile(joiner, 'Waves')).toHaveCount(0);
  await expect.poll(() => hasVideoFile(joiner)).toBe(false);
  expect(await hasVideoFile(initiator)).toBe(true);
});

test('a failed deletion is reported and keeps the selection', async ({ joiner }) => {
  await requestVideoDeletion(joiner);
  await joiner.setFault('isDiskFull', true);

  await joiner.pressButton('Delete for me');

  await expect(joiner.page.getByText("That couldn't be deleted")).toBeVisible();
  await expect(getTile(joiner, 'Waves')).toBeChecked();
});

test('going back ends the selection first', async ({ joiner }) => {
  await joiner.pressButton('Select');

  await joiner.pressButton('Back');

  await expect(joiner.getButton('Select')).toBeVisible();
});

test('a photo first displayed in the gallery disappears from it', async ({
  createPairedPhones,
}) => {
  const { initiator, joiner } = await createPairedPhones({ arrange: arrangeHourTimer });
  await openStorage(joiner);
  await sendPickedFiles(initiator, ['sunset']);
  const timerSql = 'SELECT kind FROM messages WHERE expires_at IS NOT NULL';
  await expect.poll(() => joiner.queryDatabase(timerSql)).toEqual([['photo']]);

  await joiner.advanceClock(HOUR_MS);

  await expect(joiner.page.getByRole('heading', { name: 'No media yet' })).toBeVisible();
});

test.describe('with a photo opened from the gallery', () => {
  test.beforeEach(({ joiner }) => openPhoto(joiner));

  test('the viewer has no save or share action', async ({ joiner }) => {
    const labels = await joiner.page
      .getByRole('button')
      .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));

    expect(labels).toEqual(['Close', 'Show in chat']);
  });

  test('"Show in chat" jumps to the message', async ({ joiner }) => {
    await joiner.pressButton('Show in chat');

    await expect(joiner.getMessageRow('Sunset')).toBeInViewport();
  });
});

test.describe('with a photo open while the peer deletes for both', () => {
  let initiator: Phone;
  let joiner: Phone;

  test.beforeEach(async ({ createPairedPhones }) => {
    ({ initiator, joiner } = await createPairedPhones({ history: HISTORY }));
    await openStorage(joiner);
    await openPhoto(joiner);
  });

  test('its deletion closes the viewer', async () => {
    await deleteMessage(getBubble(initiator, 'Sunset'), 'both');

    await expect(getTile(joiner, 'Waves')).toBeVisible();
    await expect.poll(() => joiner.listTemporaryFiles()).toEqual([]);
  });

  test('the deletion of another item keeps it open', async () => {
    await deleteMessage(getBubble(initiator, 'Waves'), 'both');

    await expect(joiner.page.getByLabel('Photos and videos')).toHaveAttribute(
      'aria-valuetext',
      'Photo, 1 of 1',
    );
    await expect(getMediaScreen(joiner).getByTestId('full-photo')).toBeInViewport({ ratio: 1 });
  });
});
