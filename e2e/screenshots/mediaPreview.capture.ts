import { expect, test } from './fixtures';
import { getMediaScreen, pickMedia } from '../support/mediaSteps';
import { readOverLimitVideo } from '../support/samples';
import { captureState } from './captureState';

const PERMISSION_STATES = [
  { permission: 'photoLibrary', sourceLabel: 'Photo library', stateName: 'library-denied' },
  { permission: 'microphone', sourceLabel: 'Record video', stateName: 'microphone-denied' },
  { permission: 'camera', sourceLabel: 'Take photo', stateName: 'camera-denied' },
] as const;

test('attachment sheet and permissions', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();

  await theo.pressButton('Attach');
  await expect(theo.getButton('Record video')).toBeInViewport({ ratio: 1 });
  await captureState(theo, 'attachment/sheet');
  await theo.page.keyboard.press('Escape');

  for (const { permission, sourceLabel, stateName } of PERMISSION_STATES) {
    await theo.setPermission(permission, 'denied');
    await pickMedia(theo, [], sourceLabel);
    await expect(theo.page.getByText(sourceLabel)).toBeHidden();
    await captureState(theo, `attachment/${stateName}`);
    await theo.pressButton('Not now');
  }
});

test('media preview', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();

  await pickMedia(theo, ['video', 'lighthouse', 'balloons']);
  await expect(theo.getButton('Play video')).toBeVisible();
  await captureState(theo, 'media/preview-video');

  await theo.page.getByRole('tab', { name: 'Photo 2 of 3' }).click();
  await theo.getField('Caption').fill('Found these while tidying up');
  await captureState(theo, 'media/preview-caption');

  await theo.pressButton('Close');
  await expect(theo.getButton('Discard')).toBeVisible();
  await captureState(theo, 'media/preview-discard');
  await theo.pressButton('Keep editing');

  await theo.setCompressionStalled(true);
  await theo.pressButton('Send');
  await expect(getMediaScreen(theo)).toContainText('50%');
  await captureState(theo, 'media/preparing');
});

test('media preview errors', async ({ createDemoPhones }) => {
  const { theo } = await createDemoPhones();

  await pickMedia(theo, [readOverLimitVideo(), 'sunset']);
  await theo.getField('Caption').fill('The whole ferry ride');
  await captureState(theo, 'media/over-limit');

  await theo.pressButton('Remove video');
  await theo.setFault('isDiskFull', true);
  await theo.pressButton('Send');
  await expect(getMediaScreen(theo)).toContainText('This phone is full');
  await captureState(theo, 'media/preview-storage-full');

  await theo.pressButton('Remove photo');
  await captureState(theo, 'media/preview-empty');
});
