import { ACKNOWLEDGEMENT_TIMEOUT_MS, waitForPushToken } from '../integration/support';
import { expect, test } from './support/fixtures';
import { sendPickedFiles } from './support/mediaSteps';
import { pairPhones } from './support/pairingSteps';

test.describe('with notifications granted', () => {
  test.beforeEach(async ({ relay, pairedPhones: { joiner } }) => {
    await waitForPushToken(relay, await joiner.readPushToken());
  });

  test('acceptance 6: a text to a backgrounded phone shows only "New knock"', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    await joiner.moveToBackground();

    await initiator.sendText('Meet me at the lighthouse');

    await expect.poll(() => joiner.readNotifications()).toEqual(['New knock']);
  });

  test('acceptance 6: a photo to a backgrounded phone shows only "New knock"', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    await joiner.moveToBackground();

    await sendPickedFiles(initiator, ['sunset'], 'Our view for June');

    await expect.poll(() => joiner.readNotifications()).toEqual(['New knock']);
  });

  test('a phone in the foreground gets no notification', async ({
    relay,
    pairedPhones: { initiator, joiner },
  }) => {
    await initiator.sendText('Are you there?');
    await expect(initiator.page.getByRole('img', { name: 'Delivered' })).toBeVisible();

    await relay.advanceClock(ACKNOWLEDGEMENT_TIMEOUT_MS);

    expect(await joiner.countReceivedPushes()).toBe(0);
  });

  test('the tray clears when Chat opens after three notifications', async ({
    pairedPhones: { initiator, joiner },
  }) => {
    await joiner.kill();
    for (const [index, text] of ['One', 'Two', 'Three'].entries()) {
      await initiator.sendText(text);
      await expect.poll(() => joiner.readNotifications()).toHaveLength(index + 1);
    }

    await joiner.relaunch();

    await expect(joiner.getMessageRow('Three')).toBeVisible();
    expect(await joiner.readNotifications()).toEqual([]);
  });
});

test('denied notification permission does not block pairing', async ({ createPhone }) => {
  const initiator = await createPhone('initiator');
  const joiner = await createPhone('joiner');
  await initiator.setPermissionAnswer('denied');
  await joiner.setPermissionAnswer('denied');

  await pairPhones(initiator, joiner);
  await initiator.sendText('It works');

  await expect(joiner.getMessageRow('It works')).toBeVisible();
});

test('Settings opens the system settings when notification permission is denied', async ({
  pairedPhone: phone,
}) => {
  await phone.setPermission('notifications', 'denied');
  await phone.relaunch();
  await phone.pressButton('Settings');

  await phone.pressButton('Notifications, Off');

  await expect.poll(() => phone.countSystemSettingsOpenings()).toBe(1);
});
