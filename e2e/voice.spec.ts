import { MEDIA_LIMITS } from '@/services';

import { expect, test } from './support/fixtures';
import { setPasscode, submitPasscode } from './support/lockSteps';
import type { Phone } from './support/Phone';
import { holdRecordButton, startDrag, startLockedRecording } from './support/voiceSteps';

/** The sample lasts 8 seconds. */
const VOICE_NOTE = { sender: 'initiator', media: 'voice' } as const;

function getSeekBar(phone: Phone) {
  return phone.page.getByRole('slider', { name: 'Voice note position' });
}

async function playUntilProgress(phone: Phone, buttonName = 'Play voice note') {
  await phone.getButton(buttonName).first().click();
  // Checked on every frame, because a short note can end between two polls of an assertion.
  await phone.page.waitForFunction(() =>
    document.querySelector('[role="slider"]:not([aria-valuetext^="0:00"])'),
  );
}

test.describe('recording', () => {
  test('a note from the microphone plays on the other phone', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    const drag = await holdRecordButton(initiator);
    await expect(initiator.page.getByRole('timer')).toHaveText(/[3-9]/);
    await drag.release();

    await playUntilProgress(joiner);

    await expect(joiner.getButton('Pause voice note')).toBeVisible();
  });

  test('a tap shows a hint and records nothing', async ({ pairedPhone: phone }) => {
    await phone.pressButton('Record voice note');

    await expect(phone.page.getByText('Hold to record, release to send')).toBeVisible();
    await expect(phone.messageRows).toHaveCount(0);
  });

  test('sliding left discards the recording', async ({ pairedPhone: phone }) => {
    const drag = await holdRecordButton(phone);

    await drag.moveBy({ x: -100 });
    await drag.release();

    await expect(phone.getField('Message')).toBeVisible();
    await expect.poll(() => phone.isMicrophoneActive()).toBe(false);
    await expect.poll(() => phone.listTemporaryFiles()).toEqual([]);
    expect(await phone.listPrivateFiles()).toEqual([]);
  });

  test('a locked recording is reviewed and sent', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    await startLockedRecording(initiator);
    await initiator.pressButton('Stop recording');
    await playUntilProgress(initiator, 'Play recording');

    await initiator.pressButton('Send');

    await expect(joiner.getButton('Play voice note')).toBeVisible();
  });

  test('a call during the hold keeps the recording for review', async ({ pairedPhone: phone }) => {
    const drag = await holdRecordButton(phone);

    await phone.interruptRecording();
    await expect(phone.getButton('Play recording')).toBeVisible();
    await drag.release();

    await playUntilProgress(phone, 'Play recording');
    await expect(phone.messageRows).toHaveCount(0);
  });

  test('a recording stops for review at 5:00', async ({ pairedPhone: phone }) => {
    await startLockedRecording(phone);

    await phone.advanceRecording(MEDIA_LIMITS.voice.maxDurationMs);

    await expect(getSeekBar(phone)).toHaveAttribute('aria-valuetext', '0:00 of 5:00');
    await expect(phone.messageRows).toHaveCount(0);
  });

  test('leaving Chat stops a locked recording for review', async ({ pairedPhone: phone }) => {
    await startLockedRecording(phone);

    await phone.pressButton('Settings');
    await phone.pressButton('Back');

    await expect(phone.getButton('Play recording')).toBeVisible();
  });

  test('a recording survives the app lock as a draft', async ({ pairedPhone: phone }) => {
    await setPasscode(phone, { locksOnBackground: true });
    await phone.pressButton('Back');
    await startLockedRecording(phone);

    await phone.moveToBackground();
    await phone.moveToForeground();
    await submitPasscode(phone);

    await expect(phone.getButton('Play recording')).toBeVisible();
  });

  test('a recording that could not be saved is sent once there is space', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    const drag = await holdRecordButton(initiator);
    await initiator.setFault('isDiskFull', true);
    await drag.release();
    await expect(initiator.page.getByText('Recording not saved')).toBeVisible();

    await initiator.setFault('isDiskFull', false);
    await initiator.pressButton('Send');

    await expect(joiner.getButton('Play voice note')).toBeVisible();
  });

  test('the first permission prompt leaves the microphone off', async ({ pairedPhone: phone }) => {
    await phone.setPermission('microphone', 'undetermined');

    const drag = await startDrag(phone.getButton('Record voice note'));

    await expect(phone.page.getByText('Microphone ready. Hold to record.')).toBeVisible();
    expect(await phone.isMicrophoneActive()).toBe(false);
    await drag.release();
  });

  test('a denied microphone links to system settings', async ({ pairedPhone: phone }) => {
    await phone.setPermission('microphone', 'denied');
    const drag = await startDrag(phone.getButton('Record voice note'));
    await expect(phone.page.getByText('Allow the microphone')).toBeVisible();
    await drag.release();

    await phone.pressButton('Open Settings');

    await expect.poll(() => phone.countSystemSettingsOpenings()).toBe(1);
  });
});

test.describe('playback', () => {
  test('starting a note pauses the other one', async ({ createPairedPhone }) => {
    const joiner = await createPairedPhone('joiner', { history: [VOICE_NOTE, VOICE_NOTE] });
    await playUntilProgress(joiner);

    await joiner.pressButton('Play voice note');

    await expect(joiner.messageRows.first().getByLabel('Play voice note')).toBeVisible();
    await expect(joiner.getButton('Pause voice note')).toHaveCount(1);
  });

  test('the speed cycles through 1×, 1.5× and 2×', async ({ createPairedPhone }) => {
    const joiner = await createPairedPhone('joiner', { history: [VOICE_NOTE] });

    await joiner.pressButton('Playback speed, 1×');
    await joiner.pressButton('Playback speed, 1.5×');
    await joiner.pressButton('Playback speed, 2×');

    await expect(joiner.getButton('Playback speed, 1×')).toBeVisible();
  });

  test('a tap on the waveform seeks', async ({ createPairedPhone }) => {
    const joiner = await createPairedPhone('joiner', { history: [VOICE_NOTE] });

    await getSeekBar(joiner).click();

    await expect(getSeekBar(joiner)).toHaveAttribute('aria-valuetext', '0:04 of 0:08');
  });

  test('a drag along the waveform seeks', async ({ createPairedPhone }) => {
    const joiner = await createPairedPhone('joiner', { history: [VOICE_NOTE] });
    const drag = await startDrag(getSeekBar(joiner));

    await drag.moveBy({ x: 34 });
    await drag.release();

    await expect(getSeekBar(joiner)).toHaveAttribute('aria-valuetext', '0:06 of 0:08');
  });

  const stopActions = {
    'the app moves to the background': (phone: Phone) => phone.moveToBackground(),
    'Chat loses focus': (phone: Phone) => phone.pressButton('Settings'),
    'a recording starts': startLockedRecording,
  };
  for (const [condition, runAction] of Object.entries(stopActions)) {
    test(`playback pauses and leaves no plaintext when ${condition}`, async ({
      createPairedPhone,
    }) => {
      const joiner = await createPairedPhone('joiner', { history: [VOICE_NOTE] });
      await playUntilProgress(joiner);
      const [plaintextUri] = await joiner.listTemporaryFiles();

      await runAction(joiner);

      await expect.poll(() => joiner.listTemporaryFiles()).not.toContain(plaintextUri);
      await expect(joiner.page.getByLabel('Voice note position')).toHaveAttribute(
        'aria-valuetext',
        /^0:0[1-8]/,
      );
    });
  }
});

test.describe('transfer', () => {
  test('cancelling an upload removes the note', async ({ pairedPhone: phone }) => {
    await phone.stallChunks();
    await startLockedRecording(phone);
    await phone.pressButton('Send');

    await phone.pressButton('Cancel sending');

    await expect(phone.messageRows).toHaveCount(0);
  });

  test('a stopped download can be resumed', async ({ pairedPhones: { initiator, joiner } }) => {
    await joiner.stallChunks();
    await startLockedRecording(initiator);
    await initiator.pressButton('Send');
    await joiner.pressButton('Stop download');
    await expect(joiner.getMessageRow('Download paused')).toBeVisible();
    await joiner.resumeChunks();

    await joiner.pressButton('Download');

    await expect(joiner.getButton('Play voice note')).toBeVisible();
  });
});
