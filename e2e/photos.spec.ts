import { expect, test } from './support/fixtures';
import { setPasscode, submitPasscode } from './support/lockSteps';
import { getMediaScreen, pickMedia, sendPickedFiles } from './support/mediaSteps';
import type { Phone } from './support/Phone';

const CAPTION = 'Our view for June';

async function pickInvalidPhoto(phone: Phone, sizeBytes: number): Promise<void> {
  await phone.setInvalidPickerPhoto(sizeBytes);
  await phone.pressButton('Attach');
  await phone.pressButton('Photo library');
}

async function expectPhotoSent(phone: Phone): Promise<void> {
  await expect(phone.getButton('Photo')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();
}

/** From top to bottom. */
function readPhotoOrientations(phone: Phone): Promise<string[]> {
  return phone.getButton('Photo').evaluateAll((buttons) =>
    buttons
      .map((button) => button.getBoundingClientRect())
      .sort((first, second) => first.y - second.y)
      .map(({ width, height }) => {
        if (Math.abs(width - height) < 1) return 'square';
        return width > height ? 'landscape' : 'portrait';
      }),
  );
}

test.describe('sending', () => {
  test('a photo arrives with its thumbnail and caption', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    await sendPickedFiles(initiator, ['sunset'], CAPTION);

    await expect(joiner.getMessageRow(CAPTION).getByTestId('thumbnail')).toBeVisible();
    await expect(initiator.page.getByRole('img', { name: 'Delivered' })).toBeVisible();
  });

  test('several photos arrive in the picked order', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    await sendPickedFiles(initiator, ['sunset', 'lighthouse', 'balloons']);

    await expect
      .poll(() => readPhotoOrientations(joiner))
      .toEqual(['landscape', 'portrait', 'square']);
  });

  test('a removed photo is not sent', async ({ pairedPhone: phone }) => {
    await pickMedia(phone, ['sunset', 'lighthouse']);

    await phone.pressButton('Remove photo');
    await phone.pressButton('Send');

    await expect.poll(() => readPhotoOrientations(phone)).toEqual(['portrait']);
  });

  test('the camera button sends a photo', async ({ pairedPhone: phone }) => {
    await phone.setPickerFiles(['sunset']);

    await phone.pressButton('Camera');
    await phone.pressButton('Send');

    await expectPhotoSent(phone);
  });

  test('a photo that a full phone could not prepare is sent once there is space', async ({
    pairedPhone: phone,
  }) => {
    await pickMedia(phone, ['sunset']);
    await phone.getField('Caption').fill(CAPTION);
    await phone.setFault('isDiskFull', true);
    await phone.pressButton('Send');
    await expect(getMediaScreen(phone)).toContainText('This phone is full');

    await phone.setFault('isDiskFull', false);
    await phone.pressButton('Send');

    await expectPhotoSent(phone);
    await expect(phone.getMessageRow(CAPTION)).toBeVisible();
  });
});

test.describe('the preview', () => {
  for (const { name, sizeBytes, expectedText } of [
    {
      name: 'an over-limit',
      sizeBytes: 21 * 1024 * 1024,
      expectedText: 'It is 21 MB, and the limit is 20 MB.',
    },
    { name: 'an empty', sizeBytes: 0, expectedText: 'This photo is empty' },
    { name: 'a corrupt', sizeBytes: 100, expectedText: "This photo can't be read" },
  ]) {
    test(`refuses ${name} photo and names the cause`, async ({ pairedPhone: phone }) => {
      await pickInvalidPhoto(phone, sizeBytes);

      await expect(getMediaScreen(phone)).toContainText(expectedText);
      await expect(phone.getButton('Send')).toBeDisabled();
    });
  }

  test('keeps the caption when a refused photo is replaced', async ({ pairedPhone: phone }) => {
    await pickInvalidPhoto(phone, 0);
    await phone.getField('Caption').fill(CAPTION);

    await phone.pressButton('Remove photo');
    await phone.setPickerFiles(['sunset']);
    await phone.pressButton('Add more');
    await phone.pressButton('Photo library');
    await phone.pressButton('Send');

    await expectPhotoSent(phone);
    await expect(phone.getMessageRow(CAPTION)).toBeVisible();
  });

  test('asks before it discards a caption', async ({ pairedPhone: phone }) => {
    await pickMedia(phone, ['sunset']);
    await phone.getField('Caption').fill(CAPTION);

    await getMediaScreen(phone).getByRole('button', { name: 'Close' }).click();
    await phone.pressButton('Keep editing');

    await expect(phone.getField('Caption')).toHaveValue(CAPTION);
  });

  test('deletes the picked file when it is closed', async ({ pairedPhone: phone }) => {
    await pickMedia(phone, ['sunset']);

    await getMediaScreen(phone).getByRole('button', { name: 'Close' }).click();

    await expect(phone.getField('Message')).toBeVisible();
    await expect.poll(() => phone.listTemporaryFiles()).toEqual([]);
  });

  test('opens after the unlock when the picker locked the app', async ({ pairedPhone: phone }) => {
    await setPasscode(phone, { locksOnBackground: true });
    await phone.pressButton('Back');
    await phone.setPickerMovesAppToBackground(true);

    await pickMedia(phone, ['sunset']);
    await submitPasscode(phone);
    await phone.pressButton('Send');

    await expectPhotoSent(phone);
  });
});

for (const { permission, sourceLabel, expectedTitle } of [
  {
    permission: 'photoLibrary',
    sourceLabel: 'Photo library',
    expectedTitle: 'Allow access to photos',
  },
  { permission: 'camera', sourceLabel: 'Take photo', expectedTitle: 'Allow the camera' },
  { permission: 'microphone', sourceLabel: 'Record video', expectedTitle: 'Allow the microphone' },
] as const) {
  test(`"${sourceLabel}" links to the system settings when ${permission} is denied`, async ({
    pairedPhone: phone,
  }) => {
    await phone.setPermission(permission, 'denied');

    await pickMedia(phone, [], sourceLabel);
    await expect(phone.page.getByRole('heading', { name: expectedTitle })).toBeVisible();
    await phone.pressButton('Open Settings');

    await expect.poll(() => phone.countSystemSettingsOpenings()).toBe(1);
  });
}
