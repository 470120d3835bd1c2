import { expect, test } from './fixtures';
import {
  createCode,
  enterCode,
  SHARED_SECRET,
  submitSecret,
  CODE_LIFETIME_MS,
  COMPARISON_TIMEOUT_MS,
  UNREGISTERED_CODE,
} from '../support/pairingSteps';
import { RelaySocketInterceptor } from '../support/RelaySocketInterceptor';
import { captureState, captureStateWithText } from './captureState';

/** Unlike the `isDiskFull` fault, this lets the provisional pairing be written first. */
const REJECT_SEALED_AT_SQL = `
  CREATE TRIGGER reject_sealed_at BEFORE UPDATE OF sealed_at ON pairing
  BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`;

test('Pair Choice and Show Code', async ({ relay, createPhone }) => {
  const phone = await createPhone('initiator');
  await phone.pressButton('Begin');
  await captureStateWithText(phone, 'pair-choice/default', 'Pair with your person');

  const words = await createCode(phone);
  await phone.advanceClock(78_000);
  await captureState(phone, 'show-code/countdown');

  await phone.setAirplaneMode(true);
  await captureStateWithText(phone, 'show-code/reconnecting', 'Reconnecting…');

  await phone.setAirplaneMode(false);
  await relay.advanceClock(CODE_LIFETIME_MS);
  await phone.advanceClock(CODE_LIFETIME_MS);
  await captureStateWithText(phone, 'show-code/expired', 'Code expired');

  await phone.pressButton('Back');
  await phone.setAirplaneMode(true);
  await captureStateWithText(phone, 'pair-choice/offline', "You're offline");

  await phone.pressButton('Create code');
  await captureStateWithText(phone, 'show-code/offline', 'Waiting for a connection…');

  const joiner = await createPhone('joiner');
  await joiner.pressButton('Begin');
  await enterCode(joiner, words);
  await captureStateWithText(joiner, 'enter-code/expired', 'Code expired');
});

test('Enter Code', async ({ createPhone }) => {
  const phone = await createPhone('joiner');
  await phone.pressButton('Begin');
  await phone.pressButton('Enter code');
  await captureStateWithText(phone, 'enter-code/empty', 'Type what you hear');

  await phone.page.keyboard.type('lantern velvet orbit ma');
  await captureStateWithText(phone, 'enter-code/suggestions', 'machine');

  await phone.page.keyboard.type('pel');
  await captureStateWithText(phone, 'enter-code/invalid-word', "isn't in the word list");

  await phone.getField('Word 1').fill(UNREGISTERED_CODE.join(' '));
  await phone.pressButton('Join');
  await captureStateWithText(phone, 'enter-code/unknown', "This code wasn't found");

  await phone.setAirplaneMode(true);
  await phone.pressButton('Join');
  await captureStateWithText(phone, 'enter-code/offline', 'then join again');

  await phone.pressButton('Back');
  await captureStateWithText(phone, 'enter-code/discard', 'Discard these words?');
});

test('pairing with a failing relay', async ({ createPhone }) => {
  const phone = await createPhone('joiner');
  const interceptor = new RelaySocketInterceptor();
  await interceptor.install(phone.page);
  await phone.pressButton('Begin');

  interceptor.roomRequestMode = 'rateLimit';
  await enterCode(phone, UNREGISTERED_CODE);
  await captureStateWithText(phone, 'enter-code/rate-limited', 'Too many tries');

  interceptor.roomRequestMode = 'drop';
  await phone.pressButton('Join');
  await captureState(phone, 'enter-code/joining');

  await phone.relaunch();
  await phone.pressButton('Create code');
  await captureStateWithText(phone, 'show-code/creating', 'Creating your code…');

  interceptor.refusesConnections = true;
  await phone.relaunch();
  await captureStateWithText(phone, 'pair-choice/unreachable', "Can't reach Sotto");

  await enterCode(phone, UNREGISTERED_CODE);
  await captureStateWithText(phone, 'enter-code/unreachable', 'then join again');

  // A socket route cannot be removed, so the page must not return to the pool.
  await phone.page.close();
});

test('Shared Secret and Sealed', async ({ joinedPhones: { initiator, joiner } }) => {
  await captureState(initiator, 'shared-secret/empty');

  await submitSecret(initiator, 'river');
  await captureStateWithText(initiator, 'shared-secret/too-short', 'Too short');

  await initiator.getField('Secret').fill(SHARED_SECRET);
  await captureStateWithText(initiator, 'shared-secret/fields-differ', "don't match");

  await initiator.getField('Confirm').fill(SHARED_SECRET);
  await captureState(initiator, 'shared-secret/valid');

  await initiator.pressButton('Compare secrets');
  await captureStateWithText(initiator, 'shared-secret/waiting', 'Waiting for your person');

  await joiner.setFault('isKeyDerivationStalled', true);
  await submitSecret(joiner, SHARED_SECRET);
  await captureStateWithText(joiner, 'shared-secret/comparing', 'Both phones are checking');

  await joiner.queryDatabase(REJECT_SEALED_AT_SQL);
  await joiner.setFault('isKeyDerivationStalled', false);
  await captureStateWithText(joiner, 'shared-secret/storage-full', 'Almost sealed');

  await joiner.queryDatabase('DROP TRIGGER reject_sealed_at');
  await captureStateWithText(joiner, 'sealed/fingerprint', 'This space now belongs');
});

test.describe('Burned', () => {
  test('after a mismatch', async ({ joinedPhones: { initiator, joiner } }) => {
    await submitSecret(initiator, SHARED_SECRET);
    await submitSecret(joiner, 'river stone 43');
    await captureStateWithText(joiner, 'burned/mismatch', "Secrets didn't match");
  });

  test('after a timeout', async ({ joinedPhones: { initiator } }) => {
    await submitSecret(initiator, SHARED_SECRET);
    await expect(initiator.page.getByText('Comparing…')).toBeVisible();
    await initiator.advanceClock(COMPARISON_TIMEOUT_MS);
    await captureStateWithText(initiator, 'burned/timeout', 'Time ran out');
  });

  test('after a cancellation', async ({ joinedPhones: { initiator, joiner } }) => {
    await initiator.pressButton('Back');
    await captureStateWithText(initiator, 'shared-secret/stop', 'Stop pairing?');

    await initiator.pressButton('Stop pairing');
    await captureStateWithText(joiner, 'burned/cancelled', 'Pairing was cancelled');
  });

  test('after an interruption', async ({
    joinedPhones: { initiator, joiner, words },
    createPhone,
  }) => {
    const thirdPhone = await createPhone('third');
    await thirdPhone.pressButton('Begin');
    await enterCode(thirdPhone, words);
    await captureStateWithText(thirdPhone, 'enter-code/in-use', 'This code is already in use');

    await initiator.relaunch();
    await captureStateWithText(joiner, 'burned/interrupted', 'Pairing was interrupted');
  });
});
