import { expect, test } from './fixtures';
import { sendPickedFiles } from '../support/mediaSteps';
import type { Phone } from '../support/Phone';
import { captureState } from './captureState';

async function rejectChunks(phone: Phone, status: number): Promise<void> {
  await phone.page.route('**/chunks/*', (route) => route.fulfill({ status }));
}

test('transfers in progress', async ({ createDemoPhones }) => {
  const { theo, mira } = await createDemoPhones();
  await theo.stallChunks({ fromIndex: 1 });
  await mira.stallChunks({ fromIndex: 1 });

  await sendPickedFiles(theo, ['video']);
  await expect(theo.getButton('Cancel sending')).toBeInViewport();
  await captureState(theo, 'media/uploading');

  await theo.resumeChunks();
  await expect(mira.getButton('Stop download')).toBeInViewport();
  await captureState(mira, 'media/downloading');

  await mira.pressButton('Stop download');
  await expect(mira.getButton('Download')).toBeVisible();
  await captureState(mira, 'media/download-stopped');

  await mira.pressButton('Download');
  await expect(mira.getButton('Stop download')).toBeVisible();
  await mira.setFault('isDiskFull', true);
  await mira.resumeChunks();
  await expect(mira.getMessageRow('This phone is full')).toBeVisible();
  await captureState(mira, 'media/storage-full');
});

test('failed transfers', async ({ createDemoPhones }) => {
  const { theo, mira } = await createDemoPhones();

  await rejectChunks(mira, 404);
  await sendPickedFiles(theo, ['sunset'], 'Last night from the roof');
  await expect(mira.getMessageRow("This photo didn't arrive")).toBeVisible();
  await captureState(mira, 'media/download-failed');

  await rejectChunks(mira, 413);
  await sendPickedFiles(mira, ['balloons']);
  await expect(mira.getMessageRow('Retry')).toBeVisible();
  await captureState(mira, 'media/upload-failed');
});
