import { test } from './fixtures';
import {
  PASSCODE,
  setPasscode,
  submitNewPasscode,
  submitPasscode,
  submitWrongPasscodes,
} from '../support/lockSteps';
import { SHARED_SECRET, submitSecret } from '../support/pairingSteps';
import { captureState, captureStateWithText } from './captureState';

test('Passcode Offer and Set Passcode', async ({ joinedPhones: { initiator: phone, joiner } }) => {
  await submitSecret(phone, SHARED_SECRET);
  await submitSecret(joiner, SHARED_SECRET);
  await phone.pressButton('Continue');
  await captureStateWithText(phone, 'passcode/offer', 'Add a passcode?');

  await phone.pressButton('Set passcode');
  await captureStateWithText(phone, 'passcode/empty', 'Choose a passcode');

  await phone.getField('New passcode').fill('abc');
  await phone.pressButton('Save passcode');
  await captureStateWithText(phone, 'passcode/invalid', 'Too short');

  await phone.setFault('isKeyDerivationStalled', true);
  await submitNewPasscode(phone);
  await captureState(phone, 'passcode/saving');

  await phone.setFault('isKeyDerivationStalled', false);
  await captureStateWithText(phone, 'passcode/biometric-offer', 'Unlock with Face ID?');

  await phone.pressButton('Done');
  await phone.pressButton('Settings');
  await phone.pressButton('Passcode, On');
  await captureStateWithText(phone, 'passcode/options', 'Your passcode is on');

  await phone.pressButton('Remove passcode');
  await captureStateWithText(phone, 'passcode/remove', 'Remove your passcode?');

  await phone.pressButton('Back');
  await phone.pressButton('Change passcode');
  await phone.getField('Current passcode').fill(PASSCODE);
  await captureState(phone, 'passcode/change');
});

test('Unlock with a passcode', async ({ pairedPhones: { initiator: phone } }) => {
  await setPasscode(phone);
  await phone.relaunch();
  await captureStateWithText(phone, 'unlock/default', 'Enter your passcode');

  await submitWrongPasscodes(phone, 1);
  await captureStateWithText(phone, 'unlock/wrong', 'Wrong passcode');

  await submitWrongPasscodes(phone, 5);
  await captureStateWithText(phone, 'unlock/4-attempts-left', '4 attempts left');

  await submitWrongPasscodes(phone, 3);
  await captureStateWithText(phone, 'unlock/1-attempt-left', '1 attempt left');

  await phone.pressButton('Forgot passcode?');
  await captureStateWithText(phone, 'unlock/forgot', 'Forgot your passcode?');

  await phone.pressButton('Erase and start over');
  await captureStateWithText(phone, 'unlock/erase-confirmation', 'Erase this conversation?');
});

test('Unlock with Face ID', async ({ pairedPhones: { initiator: phone } }) => {
  await setPasscode(phone, { enablesFaceId: true });
  await phone.setBiometricResult('cancelled');
  await phone.relaunch();
  await captureStateWithText(phone, 'unlock/biometric', 'Enter your passcode');

  await phone.setFault('isKeyDerivationStalled', true);
  await submitPasscode(phone);
  await captureState(phone, 'unlock/checking');

  await phone.setBiometricResult('accepted');
  await phone.changeBiometricEnrolment('faceId');
  await phone.relaunch();
  await captureStateWithText(phone, 'unlock/biometric-changed', 'Face ID settings changed');
});
