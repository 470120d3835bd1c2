import { expect, test } from './support/fixtures';
import { submitNewPasscode, submitPasscode } from './support/lockSteps';
import { joinPhones, pairPhones, SHARED_SECRET, submitSecret } from './support/pairingSteps';
import { requestUnpair } from './support/unpairSteps';

test('a new user pairs, chats, unpairs and pairs again from nothing', async ({ createPhone }) => {
  test.slow();
  const initiator = await createPhone('initiator', { reducedMotion: 'no-preference' });
  const joiner = await createPhone('joiner', { reducedMotion: 'no-preference' });

  await test.step('pair', async () => {
    await joinPhones(initiator, joiner);
    await submitSecret(initiator, SHARED_SECRET);
    await submitSecret(joiner, SHARED_SECRET);

    const fingerprint = await initiator.page.getByTestId('fingerprint').innerText();
    await expect(joiner.page.getByTestId('fingerprint')).toHaveText(fingerprint);
  });

  await test.step('set a passcode on one phone', async () => {
    await joiner.pressButton('Continue');
    await joiner.pressButton('Skip');
    await initiator.pressButton('Continue');
    await initiator.pressButton('Set passcode');
    await submitNewPasscode(initiator);
    await initiator.pressButton('Done');

    await expect(initiator.getField('Message')).toBeVisible();
  });

  await test.step('chat across a relaunch', async () => {
    await initiator.sendText('Can you read this?');
    await expect(joiner.getMessageRow('Can you read this?')).toBeVisible();
    await initiator.relaunch();
    await joiner.sendText('Only I can');
    await submitPasscode(initiator);

    await expect(initiator.getMessageRow('Only I can')).toBeVisible();
  });

  await test.step('unpair', async () => {
    await requestUnpair(initiator);
    await joiner.pressButton('Confirm ending');

    await expect(initiator.getButton('Begin')).toBeVisible();
    await expect(joiner.getButton('Begin')).toBeVisible();
  });

  await test.step('pair again with the roles swapped, to an empty history', async () => {
    await pairPhones(joiner, initiator);
    await joiner.sendText('Hello again');

    await expect(initiator.messageRows).toHaveText([/Hello again/]);
    await expect(joiner.messageRows).toHaveText([/Hello again/]);
  });

  await test.step('check that the passcode was erased', async () => {
    await initiator.pressButton('Settings');

    await expect(initiator.getButton('Passcode, Off')).toBeVisible();
  });
});
