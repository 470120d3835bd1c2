import { expect, type Locator } from '@playwright/test';
import { invariant } from 'es-toolkit';

import type { Phone } from './Phone';

/** Presses the centre of `target` and leaves the pointer down. */
export async function startDrag(target: Locator) {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  invariant(box, 'target has no bounding box');
  await mouse.down();
  return {
    moveBy: ({ x = 0, y = 0 }) =>
      mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 5 }),
    release: () => mouse.up(),
  };
}

/** Resolves once the recording is long enough to send. */
export async function holdRecordButton(phone: Phone) {
  const drag = await startDrag(phone.getButton('Record voice note'));
  await expect(phone.page.getByRole('timer')).toHaveText(/[1-9]/);
  return drag;
}

export async function startLockedRecording(phone: Phone): Promise<void> {
  const drag = await holdRecordButton(phone);
  await drag.moveBy({ y: -100 });
  await drag.release();
  await expect(phone.getButton('Stop recording')).toBeVisible();
}
