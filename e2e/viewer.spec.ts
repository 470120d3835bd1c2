import type { Locator } from '@playwright/test';

import type { HistoryMessage } from './support/createPairedStorage';
import { test as baseTest, expect } from './support/fixtures';
import { setPasscode, submitPasscode } from './support/lockSteps';
import { dragViewer, getMediaScreen, readPositionSeconds } from './support/mediaSteps';
import type { Phone } from './support/Phone';

const HISTORY: HistoryMessage[] = [
  { sender: 'initiator', media: 'balloons', caption: 'First' },
  { sender: 'initiator', media: 'video', caption: 'Second' },
  { sender: 'initiator', media: 'sunset', caption: 'Third' },
  { sender: 'initiator', media: 'aurora', caption: 'Fourth' },
];

/** `HTMLMediaElement.HAVE_ENOUGH_DATA` */
const HAVE_ENOUGH_DATA = 4;

const test = baseTest.extend<{ recipient: Phone }>({
  recipient: async ({ createPairedPhone }, provide) =>
    provide(await createPairedPhone('joiner', { history: HISTORY })),
});

/** Returns the photo, once it and its neighbouring photo are decrypted. */
async function openThirdItem(phone: Phone): Promise<Locator> {
  await phone.getMessageRow('Third').getByRole('button', { name: 'Photo' }).click();
  const photos = getMediaScreen(phone).getByTestId('full-photo');
  await expect(photos).toHaveCount(2);
  return photos.first();
}

test('acceptance 7: a received photo opens full screen with no save or share action', async ({
  recipient,
}) => {
  const photo = await openThirdItem(recipient);

  await expect(photo).toBeInViewport({ ratio: 1 });
  await expect(recipient.page.getByRole('button')).toHaveAccessibleName('Close');
});

test('only the current item and its neighbouring photos are decrypted', async ({ recipient }) => {
  await openThirdItem(recipient);

  expect(await recipient.listTemporaryFiles()).toHaveLength(2);
});

test('closing the viewer leaves no temporary file', async ({ recipient }) => {
  await openThirdItem(recipient);

  await recipient.pressButton('Close');

  await expect.poll(() => recipient.listTemporaryFiles()).toEqual([]);
});

test('a swipe to the left displays the next item', async ({ recipient }) => {
  await openThirdItem(recipient);

  await dragViewer(recipient, { deltaX: -300 });

  await expect(getMediaScreen(recipient)).toContainText('Fourth');
});

test('a swipe back displays the item that was opened', async ({ recipient }) => {
  await openThirdItem(recipient);
  await dragViewer(recipient, { deltaX: -300 });
  await expect(getMediaScreen(recipient)).toContainText('Fourth');

  await dragViewer(recipient, { deltaX: 300 });

  await expect(getMediaScreen(recipient)).toContainText('Third');
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a swipe down closes the viewer with reducedMotion ${reducedMotion}`, async ({
    createPairedPhone,
  }) => {
    const recipient = await createPairedPhone('joiner', {
      history: HISTORY,
      reducedMotion,
    });
    await openThirdItem(recipient);

    await dragViewer(recipient, { deltaY: 240 });

    await expect(getMediaScreen(recipient)).toBeHidden();
  });
}

test('a double tap zooms in', async ({ recipient }) => {
  const photo = await openThirdItem(recipient);
  const readWidth = () => photo.evaluate((element) => element.getBoundingClientRect().width);
  const initialWidth = await readWidth();

  await getMediaScreen(recipient).dblclick();

  await expect.poll(readWidth).toBeGreaterThan(2 * initialWidth);
});

test.describe('when the app locks after a swipe to a video', () => {
  test.beforeEach(async ({ recipient }) => {
    await setPasscode(recipient, { locksOnBackground: true });
    await recipient.pressButton('Back');
    await openThirdItem(recipient);
    await dragViewer(recipient, { deltaX: 300 });
    await expect.poll(() => readPositionSeconds(recipient)).toBeGreaterThan(0);
    await recipient.moveToBackground();
  });

  test('no image, video or temporary file remains', async ({ recipient }) => {
    await expect(recipient.page.locator('img, video')).toHaveCount(0);
    await expect.poll(() => recipient.listTemporaryFiles()).toEqual([]);
  });

  test('unlocking returns to that video', async ({ recipient }) => {
    await recipient.moveToForeground();

    await submitPasscode(recipient);

    await expect(getMediaScreen(recipient)).toContainText('Second');
  });

  test('unlocking does not start playback', async ({ recipient }) => {
    await recipient.moveToForeground();

    await submitPasscode(recipient);

    const video = recipient.page.locator('video');
    await expect(video).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
    await expect(video).toHaveJSProperty('paused', true);
    await expect(video).toHaveJSProperty('currentTime', 0);
  });
});
