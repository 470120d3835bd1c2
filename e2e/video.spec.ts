import { expect, test } from './support/fixtures';
import {
  getMediaScreen,
  pickMedia,
  readPositionSeconds,
  sendPickedFiles,
} from './support/mediaSteps';
import { readOverLimitVideo } from './support/samples';

const VIDEO_LABEL = 'Video, 0:06';

test('a sent video plays on the other phone', async ({ pairedPhones: { initiator, joiner } }) => {
  await sendPickedFiles(initiator, ['video']);

  await joiner.pressButton(VIDEO_LABEL);

  await expect.poll(() => readPositionSeconds(joiner)).toBeGreaterThan(0.5);
});

test.describe('the preview', () => {
  test('displays a poster in the strip', async ({ pairedPhone: phone }) => {
    await pickMedia(phone, ['video']);

    const tile = phone.page.getByRole('tab', { name: 'Video 1 of 1' });
    await expect(tile.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  });

  test('seeks with the slider', async ({ pairedPhone: phone }) => {
    await pickMedia(phone, ['video'], 'Record video');

    await phone.page.getByRole('slider', { name: 'Video position' }).click();

    await expect.poll(() => readPositionSeconds(phone)).toBeCloseTo(3, 0);
  });

  test('pauses playback in the background', async ({ pairedPhone: phone }) => {
    await pickMedia(phone, ['video']);
    await phone.pressButton('Play video');
    await expect.poll(() => readPositionSeconds(phone)).toBeGreaterThan(0);

    await phone.moveToBackground();

    await expect(phone.page.locator('video')).toHaveJSProperty('paused', true);
    await expect(phone.page.locator('video')).toHaveJSProperty('ended', false);
  });

  test('refuses an over-limit video and names its duration', async ({ pairedPhone: phone }) => {
    await pickMedia(phone, [readOverLimitVideo()]);

    await expect(getMediaScreen(phone)).toContainText('It lasts 3:05, and the limit is 3:00.');
    await expect(phone.getButton('Send')).toBeDisabled();
  });

  test('refuses a corrupt video and names the cause', async ({ pairedPhone: phone }) => {
    await pickMedia(phone, [{ bytes: new Uint8Array(100), mediaType: 'video/mp4' }]);

    await expect(getMediaScreen(phone)).toContainText("This video can't be read");
    await expect(phone.getButton('Send')).toBeDisabled();
  });

  test('keeps the video and caption when preparation is cancelled', async ({
    pairedPhone: phone,
  }) => {
    await phone.setCompressionStalled(true);
    await pickMedia(phone, ['video']);
    await phone.getField('Caption').fill('From the ferry');
    await phone.pressButton('Send');

    await phone.pressButton('Cancel');

    await expect(phone.getField('Caption')).toHaveValue('From the ferry');
    await expect(phone.getButton('Send')).toBeEnabled();
  });
});

test('cancelling an upload removes the video and its chunks', async ({ pairedPhone: phone }) => {
  await phone.stallChunks({ fromIndex: 1 });
  await sendPickedFiles(phone, ['video']);

  await phone.pressButton('Cancel sending');

  await expect(phone.messageRows).toHaveCount(0);
  await expect.poll(() => phone.listPrivateFiles()).toEqual([]);
});

test('a stopped download can be resumed', async ({ pairedPhones: { initiator, joiner } }) => {
  await joiner.stallChunks({ fromIndex: 1 });
  await sendPickedFiles(initiator, ['video']);
  await joiner.pressButton('Stop download');
  await expect(joiner.getButton('Download')).toBeVisible();
  await joiner.resumeChunks();

  await joiner.pressButton('Download');

  await expect(joiner.getButton(VIDEO_LABEL)).toBeEnabled();
});
