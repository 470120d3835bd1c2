import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';

type PickerFiles = Parameters<Phone['setPickerFiles']>[0];

/** The preview or the viewer. */
export function getMediaScreen(phone: Phone): Locator {
  return phone.page.getByTestId('media-screen');
}

/** Starts at Chat and ends at the preview. */
export async function pickMedia(
  phone: Phone,
  files: PickerFiles,
  sourceLabel = 'Photo library',
): Promise<void> {
  await phone.setPickerFiles(files);
  await phone.pressButton('Attach');
  await phone.pressButton(sourceLabel);
}

/** Starts and ends at Chat. */
export async function sendMedia(phone: Phone, files: PickerFiles, caption = ''): Promise<void> {
  await pickMedia(phone, files);
  await phone.getField('Caption').fill(caption);
  await phone.pressButton('Send');
  await expect(getMediaScreen(phone)).toBeHidden();
}

/** Drags through the centre of the viewer. */
export async function dragViewer(phone: Phone, { deltaX = 0, deltaY = 0 }): Promise<void> {
  const { mouse } = phone.page;
  const center = await phone.page.evaluate(() => ({ x: innerWidth / 2, y: innerHeight / 2 }));
  await mouse.move(center.x - deltaX / 2, center.y - deltaY / 2);
  await mouse.down();
  await mouse.move(center.x + deltaX / 2, center.y + deltaY / 2, { steps: 30 });
  await mouse.up();
}
