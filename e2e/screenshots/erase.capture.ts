import { expect, test } from './fixtures';
import { setPasscode, submitPasscode, submitWrongPasscodes } from '../support/lockSteps';
import type { Phone } from '../support/Phone';
import { requestUnpair } from '../support/unpairSteps';
import { captureState, getScreenshotPath } from './captureState';

/** The duration in `useEraseProgress`, which identifies the timer that ends the screen. */
const ERASE_DURATION_MS = 2700;
const MID_WIPE_MS = 1000;
const FRAME_TIMES_MS = [120, 400, 750, 1150, 1550, 1950, 2350, 2600];

/** Pauses the next erase at its first frame, and returns a function that seeks forwards. */
async function pauseNextErase({ page }: Phone) {
  const playback = await page.evaluateHandle((durationMs) => {
    const state = { startTime: Infinity, elapsedMs: 0 };
    const { device } = window.deviceControls;
    const startTimer = device.clock.startTimer.bind(device.clock);
    const requestFrame = window.requestAnimationFrame.bind(window);

    device.clock.startTimer = (callback, delayMs) => {
      if (delayMs !== durationMs) return startTimer(callback, delayMs);
      state.startTime = performance.now();
      return () => {};
    };
    window.requestAnimationFrame = (callback) =>
      requestFrame((time) => {
        // The next test reuses the page with a new device.
        const isPaused = window.deviceControls.device === device;
        callback(isPaused ? Math.min(time, state.startTime + state.elapsedMs) : time);
      });
    return state;
  }, ERASE_DURATION_MS);

  return async function seekErase(elapsedMs: number) {
    await expect.poll(() => playback.evaluate((state) => state.startTime)).not.toBe(Infinity);
    await playback.evaluate(async (state, elapsedMs) => {
      state.elapsedMs = elapsedMs;
      // The progress updates in one frame, and the styles in the next.
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    }, elapsedMs);
  };
}

test('after unpairing', async ({ pairedPhones: { initiator, joiner } }) => {
  const seekInitiator = await pauseNextErase(initiator);
  const seekJoiner = await pauseNextErase(joiner);
  await requestUnpair(initiator);
  await joiner.pressButton('Confirm ending');

  await seekInitiator(MID_WIPE_MS);
  await captureState(initiator, 'erase/unpaired');

  for (const [index, elapsedMs] of FRAME_TIMES_MS.entries()) {
    await seekJoiner(elapsedMs);
    await joiner.page.screenshot({ path: getScreenshotPath('frames', `erase/${index}`) });
  }
});

test('after ten wrong passcodes', async ({ pairedPhones: { initiator: phone, joiner: peer } }) => {
  await setPasscode(phone);
  await phone.relaunch();
  await submitWrongPasscodes(phone, 9);
  const seekErase = await pauseNextErase(phone);
  await submitPasscode(phone, 'wrong passcode');

  await seekErase(MID_WIPE_MS);
  await captureState(phone, 'erase/attempts-exhausted');

  await peer.pressButton('End pairing');
  await captureState(peer, 'unpair/peer-deleted');
});

for (const [reducedMotion, stateName] of [
  ['no-preference', 'erase/user-requested'],
  ['reduce', 'erase/reduced-motion'],
] as const) {
  test(`after a chosen erase (motion: ${reducedMotion})`, async ({ createPairedPhones }) => {
    const { initiator: phone } = await createPairedPhones({ reducedMotion });
    await setPasscode(phone);
    await phone.relaunch();
    await phone.pressButton('Forgot passcode?');
    await phone.pressButton('Erase and start over');
    const seekErase = await pauseNextErase(phone);
    await phone.pressButton('Erase forever');

    await seekErase(MID_WIPE_MS);
    await captureState(phone, stateName);
  });
}
