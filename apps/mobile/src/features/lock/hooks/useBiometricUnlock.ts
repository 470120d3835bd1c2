import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { useAppService, useToast } from '@/shared/hooks';

import { useLock } from './useLock';

/** Prompts automatically once after mounting, and once after each return from the background. */
export function useBiometricUnlock() {
  const { visibility } = useAppService();
  const { lock, settings, biometricLabel } = useLock();
  const { showErrorToast } = useToast();
  const [isInvalidated, setIsInvalidated] = useState(false);
  const isPromptOpen = useRef(false);
  const isAutomaticPromptPending = useRef(true);
  const isAvailable = settings.isBiometricEnabled && biometricLabel !== null;

  const showPrompt = useCallback(() => {
    if (isPromptOpen.current) return;
    isPromptOpen.current = true;
    lock
      .unlockWithBiometrics()
      .then((result) => setIsInvalidated(result === 'invalidated'))
      .catch(() => showErrorToast("That didn't work. Try again, or enter your passcode."))
      .finally(() => {
        isPromptOpen.current = false;
      });
  }, [lock, showErrorToast]);

  useEffect(() => {
    if (!isAvailable) return;
    return visibility.subscribe((value) => {
      // iOS reports the prompt as `inactive`. Android can report it as `background`.
      const isCausedByPrompt = Platform.OS === 'android' && isPromptOpen.current;
      if (value === 'background' && !isCausedByPrompt) isAutomaticPromptPending.current = true;
      if (value === 'active' && isAutomaticPromptPending.current) {
        isAutomaticPromptPending.current = false;
        showPrompt();
      }
    });
  }, [isAvailable, showPrompt, visibility]);

  return { isAvailable, isInvalidated, showPrompt };
}
