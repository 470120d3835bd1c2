import { expect, test } from './fixtures';
import { getMediaScreen, openStorage, readPositionSeconds } from '../support/mediaSteps';
import { captureState } from './captureState';

test('gallery and viewer', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();
  const tiles = theo.page.getByTestId('gallery-tile');

  await theo.setFault('isDatabaseStalled', true);
  await openStorage(theo);
  await captureState(theo, 'storage/loading');

  await theo.setFault('isDatabaseStalled', false);
  await expect(tiles.getByTestId('thumbnail')).toHaveCount(6);
  await captureState(theo, 'storage/gallery');

  await tiles.and(theo.page.getByLabel('Video')).click();
  await expect.poll(() => readPositionSeconds(theo)).toBeGreaterThan(0);
  await theo.pressButton('Pause video');
  await theo.page.getByRole('slider', { name: 'Video position' }).click();
  await captureState(theo, 'media/video-player');
  await theo.pressButton('Close');

  await tiles.and(theo.page.getByLabel('Worth the 4 am alarm')).click();
  await expect(getMediaScreen(theo).getByTestId('full-photo')).toHaveCount(2);
  await captureState(theo, 'media/photo-viewer');

  await theo.pressButton('Show in chat');
  await expect(theo.getMessageRow('Worth the 4 am alarm')).toBeInViewport();
  await captureState(theo, 'media/shown-in-chat');
});

test('freeing space', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();
  const tiles = theo.page.getByTestId('gallery-tile');

  await openStorage(theo);
  await theo.page.getByRole('tab', { name: 'Largest first' }).click();
  await captureState(theo, 'storage/largest-first');

  await theo.page.getByRole('tab', { name: 'Gallery' }).click();
  await theo.pressButton('Select');
  await tiles.nth(0).check();
  await tiles.nth(1).check();
  await captureState(theo, 'storage/selection');

  await theo.pressButton('Delete');
  await expect(theo.getButton('Delete for me')).toBeVisible();
  await captureState(theo, 'storage/delete-confirmation');
});

test('gallery with only voice notes', async ({ createPairedPhones }) => {
  const { joiner } = await createPairedPhones({
    history: [{ sender: 'initiator', media: 'voice' }],
  });

  await openStorage(joiner);
  await expect(joiner.getButton('Show voice notes')).toBeVisible();
  await captureState(joiner, 'storage/voice-only');
});

test('empty gallery', async ({ pairedPhones: { joiner } }) => {
  await openStorage(joiner);
  await expect(joiner.page.getByRole('heading', { name: 'No media yet' })).toBeVisible();
  await captureState(joiner, 'storage/empty');
});
