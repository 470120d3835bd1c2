import { expect, test } from './fixtures';
import { joinPhones, SHARED_SECRET, submitSecret } from '../support/pairingSteps';
import { getScreenshotPath } from './captureState';

const FRAME_INTERVAL_MS = 100;
const ANIMATION_DURATION_MS = 1_300;
/** `pauseAt` rejects a time that has passed when the page receives it. */
const PAUSE_DELAY_MS = 3_000;

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`Sealed frames with reducedMotion ${reducedMotion}`, async ({ createPhone }) => {
    const initiator = await createPhone('initiator');
    const joiner = await createPhone('joiner', { reducedMotion });
    const { page } = joiner;
    // The fake timers must exist before Reanimated loads.
    await page.clock.install();
    await page.reload();
    await joiner.replaceDevice([]);
    await joinPhones(initiator, joiner);
    await submitSecret(joiner, SHARED_SECRET);
    await page.clock.pauseAt(Date.now() + PAUSE_DELAY_MS);
    await submitSecret(initiator, SHARED_SECRET);
    await expect(async () => {
      await page.clock.runFor(1);
      expect(await page.getByTestId('fingerprint').count()).toBe(1);
    }).toPass({ intervals: [250], timeout: 30_000 });

    for (let timeMs = 0; timeMs <= ANIMATION_DURATION_MS; timeMs += FRAME_INTERVAL_MS) {
      const frameName = `sealed-${reducedMotion}/${String(timeMs).padStart(4, '0')}`;
      await page.screenshot({ path: getScreenshotPath('frames', frameName), scale: 'css' });
      await page.clock.runFor(FRAME_INTERVAL_MS);
    }

    // The fake timers cannot be removed, so the page must not return to the pool.
    await page.close();
  });
}
