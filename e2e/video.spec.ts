import { expect, test } from './support/fixtures';
import { getMediaScreen, pickMedia, readPositionSeconds, sendMedia } from './support/mediaSteps';
import { readOverLimitVideo } from './support/samples';

const VIDEO_LABEL = 'Video, 0:06';

test('a sent video plays on the other phone', async ({ pairedPhones: { initiator, joiner } }) => {
  await sendMedia(initiator, ['video']);

  await joiner.pressButton(VIDEO_LABEL);

  await expect.poll(() => readPositionSeconds(joiner)).toBeGreaterThan(0.5);
});

test.describe('the preview', () => {
  test('displays a poster in the strip', async ({ pairedPhones: { initiator } }) => {
    await pickMedia(initiator, ['video']);

    const tile = initiator.page.getByRole('tab', { name: 'Video 1 of 1' });
    await expect(tile.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('seeks with the slider', async ({ pairedPhones: { initiator } }) => {
    await pickMedia(initiator, ['video'], 'Record video');

    await initiator.page.getByRole('slider', { name: 'Video position' }).click();

    await expect.poll(() => readPositionSeconds(initiator)).toBeCloseTo(3, 0);
  });

  test('pauses playback in the background', async ({ pairedPhones: { initiator } }) => {
    await pickMedia(initiator, ['video']);
    await initiator.pressButton('Play video');
    await expect.poll(() => readPositionSeconds(initiator)).toBeGreaterThan(0);

    await initiator.moveToBackground();

    await expect(initiator.page.locator('video')).toHaveJSProperty('paused', true);
    await expect(initiator.page.locator('video')).toHaveJSProperty('ended', false);
  });

  test('refuses an over-limit video and names its duration', async ({
    pairedPhones: { initiator },
  }) => {
    await pickMedia(initiator, [readOverLimitVideo()]);

    await expect(getMediaScreen(initiator)).toContainText('It lasts 3:05, and the limit is 3:00.');
    await expect(initiator.getButton('Send')).toBeDisabled();
  });

  test('refuses a corrupt video and names the cause', async ({ pairedPhones: { initiator } }) => {
    await pickMedia(initiator, [{ bytes: new Uint8Array(100), mediaType: 'video/mp4' }]);

    await expect(getMediaScreen(initiator)).toContainText("This video can't be read");
    await expect(initiator.getButton('Send')).toBeDisabled();
  });

  test('keeps the video and caption when preparation is cancelled', async ({
    pairedPhones: { initiator },
  }) => {
    await initiator.setCompressionStalled(true);
    await pickMedia(initiator, ['video']);
    await initiator.getField('Caption').fill('From the ferry');
    await initiator.pressButton('Send');

    await initiator.pressButton('Cancel');

    await expect(initiator.getField('Caption')).toHaveValue('From the ferry');
    await expect(initiator.getButton('Send')).toBeEnabled();
  });
});

test.describe('while an upload is stalled', () => {
  test.beforeEach(async ({ pairedPhones: { initiator } }) => {
    await initiator.stallChunks({ fromIndex: 1 });
    await sendMedia(initiator, ['video']);
  });

  test('a text arrives', async ({ pairedPhones: { initiator, joiner } }) => {
    await initiator.sendText('No signal out here');

    await expect(joiner.getMessageRow('No signal out here')).toBeVisible();
  });

  test('cancelling removes the video and its chunks', async ({ pairedPhones: { initiator } }) => {
    await initiator.pressButton('Cancel sending');

    await expect(initiator.messageRows).toHaveCount(0);
    await expect.poll(() => initiator.listPrivateFiles()).toEqual([]);
  });
});

test('a stopped download can be resumed', async ({ pairedPhones: { initiator, joiner } }) => {
  await joiner.stallChunks({ fromIndex: 1 });
  await sendMedia(initiator, ['video']);
  await joiner.pressButton('Stop download');
  await expect(joiner.getButton('Download')).toBeVisible();
  await joiner.resumeChunks();

  await joiner.pressButton('Download');

  await expect(joiner.getButton(VIDEO_LABEL)).toBeEnabled();
});
