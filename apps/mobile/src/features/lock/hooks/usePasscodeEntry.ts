import { useState } from 'react';

import type { PasscodeResult } from '@/services';
import { triggerErrorHaptic } from '@/shared/utils';

const ERROR_MESSAGES = {
  empty: 'Type your passcode first.',
  wrong: 'Wrong passcode. Try again.',
  storage: "Sotto couldn't check your passcode. Try again, or restart your phone.",
};

export type PasscodeEntry = ReturnType<typeof usePasscodeEntry>;

/** The state of a field that asks for the existing passcode. */
export function usePasscodeEntry(
  checkPasscode: (passcode: string) => Promise<PasscodeResult>,
  onAccepted?: (passcode: string) => void,
) {
  const [passcode, setPasscode] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [rejectionCount, setRejectionCount] = useState(0);

  function changePasscode(text: string) {
    setPasscode(text);
    setErrorMessage(undefined);
  }

  function showError(message: string) {
    setErrorMessage(message);
    triggerErrorHaptic();
  }

  function handleResult(result: PasscodeResult) {
    if (result === 'accepted') onAccepted?.(passcode);
    if (result === 'empty') showError(ERROR_MESSAGES.empty);
    if (result === 'wrong') {
      setPasscode('');
      setRejectionCount((count) => count + 1);
      showError(ERROR_MESSAGES.wrong);
    }
  }

  function submitPasscode() {
    if (isChecking) return;
    setIsChecking(true);
    checkPasscode(passcode)
      .finally(() => setIsChecking(false))
      .then(handleResult, () => showError(ERROR_MESSAGES.storage));
  }

  return { passcode, isChecking, errorMessage, rejectionCount, changePasscode, submitPasscode };
}
