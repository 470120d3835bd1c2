import { createPairedStorage } from './support/createPairedStorage';
import { expect, test, type PairedPhones } from './support/fixtures';
import { buildHistory, buildTexts, scrollToMessage } from './support/historySteps';
import type { Phone } from './support/Phone';

const DAY_MS = 24 * 60 * 60_000;

function getUnreadMarker(phone: Phone) {
  return phone.page.getByRole('heading', { name: 'New messages' });
}

async function sendWhileJoinerIsClosed({ initiator, joiner }: PairedPhones, texts: string[]) {
  await joiner.kill();
  for (const text of texts) await initiator.sendText(text);
}

test('a long history opens at its newest message', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: buildHistory(60) });

  await expect(joiner.getMessageRow('Old 60.')).toBeInViewport({ ratio: 0.9 });
  await expect(joiner.getButton('Jump to latest')).toBeHidden();
});

test('the list follows a new message while the reader is at the end', async ({
  createPairedPhones,
}) => {
  const { initiator, joiner } = await createPairedPhones({
    history: buildHistory(30),
    reducedMotion: 'no-preference',
  });

  await initiator.sendText('Just arrived');

  await expect(joiner.getMessageRow('Just arrived')).toBeInViewport({ ratio: 0.9 });
});

test('the list keeps its position when a message arrives while the reader is 200 messages up', async ({
  createPairedPhones,
}) => {
  const { initiator, joiner } = await createPairedPhones({ history: buildHistory(220) });
  await scrollToMessage(joiner, 'Old 20.', 'up');
  const expectedBox = await joiner.getMessageRow('Old 20.').boundingBox();

  await initiator.sendText('Just arrived');

  await expect(joiner.getButton('Jump to latest, 1 unread')).toBeVisible();
  expect(await joiner.getMessageRow('Old 20.').boundingBox()).toEqual(expectedBox);
});

test('the list keeps its position during a visit to Settings', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: buildHistory(45) });
  await scrollToMessage(joiner, 'Old 20.', 'up');
  await joiner.pressButton('Settings');

  await joiner.pressButton('Back');

  await expect(joiner.getMessageRow('Old 20.')).toBeInViewport();
});

test('sending from further up scrolls to the sent message', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: buildHistory(60) });
  await scrollToMessage(joiner, 'Old 1.', 'up');

  await joiner.sendText('Back again');

  await expect(joiner.getMessageRow('Back again')).toBeInViewport({ ratio: 0.9 });
});

test('"Today" becomes "Yesterday" after midnight', async ({ createPairedPhone }) => {
  const joiner = await createPairedPhone('joiner', { history: buildHistory(1) });
  await expect(joiner.page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await joiner.advanceClock(DAY_MS);

  await expect(joiner.page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test.describe('with messages sent while the app was closed', () => {
  test('the list stops at the unread marker', async ({ createPairedPhones }) => {
    const { initiator, joiner } = await createPairedPhones({ history: buildHistory(20) });
    await sendWhileJoinerIsClosed({ initiator, joiner }, buildTexts('A\ntall\nnew\nmessage', 10));

    await joiner.relaunch();

    await expect.poll(() => joiner.queryDatabase('SELECT id FROM messages')).toHaveLength(30);
    // Six messages fit on the screen, and count as read only once the list is at rest.
    await expect(joiner.getButton('Jump to latest, 4 unread')).toBeVisible();
    await expect(getUnreadMarker(joiner)).toBeInViewport();
    await expect(joiner.getMessageRow('message 1.')).toBeInViewport();
  });

  test('replying removes the unread marker', async ({ pairedPhones: { initiator, joiner } }) => {
    await sendWhileJoinerIsClosed({ initiator, joiner }, ['Are you up?']);
    await joiner.relaunch();
    await expect(getUnreadMarker(joiner)).toBeVisible();

    await joiner.sendText('I am now');

    await expect(getUnreadMarker(joiner)).toBeHidden();
  });
});

test.describe('with several pages of unread messages', () => {
  let reader: Phone;

  test.beforeEach(async ({ relay, createPhone }) => {
    const readCount = 20;
    const storage = await createPairedStorage(relay, buildHistory(130), { readCount });
    reader = await createPhone('joiner', { storage: storage.joiner });
  });

  test('the list opens at the unread marker', async () => {
    await expect(getUnreadMarker(reader)).toBeInViewport();
    await expect(reader.getMessageRow('Old 21.')).toBeInViewport();
  });

  test('scrolling down loads the newer pages', async () => {
    await scrollToMessage(reader, 'Old 130.', 'down');

    await expect(reader.page.getByRole('button', { name: 'unread' })).toBeHidden();
  });

  test('the jump button shows the newest message', async () => {
    const jumpButton = reader.page.getByRole('button', { name: 'Jump to latest' });

    await jumpButton.click();

    await expect(reader.getMessageRow('Old 130.')).toBeInViewport({ ratio: 0.9 });
    await expect(jumpButton).toBeHidden();
  });
});
