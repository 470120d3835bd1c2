import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';
import { getSettingsRow } from './settingsSteps';

const DRAG_STEP_COUNT = 50;
const DRAG_DURATION_SECONDS = 0.4;

type PickerFiles = Parameters<Phone['setPickerFiles']>[0];

/** The preview or the viewer. */
export function getMediaScreen(phone: Phone): Locator {
  return phone.page.getByTestId('media-screen');
}

export function readPositionSeconds(phone: Phone): Promise<number> {
  return phone.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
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
export async function sendPickedFiles(
  phone: Phone,
  files: PickerFiles,
  caption = '',
): Promise<void> {
  await pickMedia(phone, files);
  await phone.getField('Caption').fill(caption);
  await phone.pressButton('Send');
  await expect(getMediaScreen(phone)).toBeHidden();
}

/** Starts at Chat and ends at Media and storage. */
export async function openStorage(phone: Phone): Promise<void> {
  await phone.pressButton('Settings');
  await getSettingsRow(phone, 'Media and storage').click();
}

/**
 * Drags through the centre of the viewer. The gallery takes the direction from the velocity, so the
 * events carry explicit timestamps, which do not depend on the machine's load.
 */
export async function dragViewer(phone: Phone, { deltaX = 0, deltaY = 0 }): Promise<void> {
  const session = await phone.page.context().newCDPSession(phone.page);
  const center = await phone.page.evaluate(() => ({ x: innerWidth / 2, y: innerHeight / 2 }));
  const startSeconds = Date.now() / 1000;
  const dispatchMouseEvent = (
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    fraction: number,
  ) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      clickCount: 1,
      x: center.x + deltaX * (fraction - 0.5),
      y: center.y + deltaY * (fraction - 0.5),
      timestamp: startSeconds + DRAG_DURATION_SECONDS * fraction,
    });

  await dispatchMouseEvent('mousePressed', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await dispatchMouseEvent('mouseMoved', step / DRAG_STEP_COUNT);
  }
  await dispatchMouseEvent('mouseReleased', 1);
  await session.detach();
}
