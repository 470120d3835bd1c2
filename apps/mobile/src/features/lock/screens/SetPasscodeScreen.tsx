import type { RootScreenProps } from '@/navigation/routes';
import { useToast } from '@/shared/hooks';
import { triggerSuccessHaptic } from '@/shared/utils';

import { NewPasscodeForm } from '../components/NewPasscodeForm';
import { useLock } from '../hooks/useLock';
import { useSetupCompletion } from '../hooks/useSetupCompletion';

export function SetPasscodeScreen({ navigation, route }: RootScreenProps<'SetPasscode'>) {
  const { lock, biometricLabel } = useLock();
  const { showErrorToast } = useToast();
  const completeSetup = useSetupCompletion();

  async function enableLockOnBackground() {
    try {
      await lock.setLocksOnBackground(true);
    } catch {
      showErrorToast("Your passcode is set, but “Lock when I switch away” couldn't be turned on.");
    }
  }

  async function savePasscode(passcode: string) {
    await lock.setPasscode(passcode);
    triggerSuccessHaptic();
    if (route.params?.enablesLockOnBackground) await enableLockOnBackground();

    // The user can navigate back during key derivation.
    if (!navigation.isFocused()) return;
    if (biometricLabel) navigation.replace('BiometricOffer');
    else completeSetup();
  }

  return (
    <NewPasscodeForm
      title="Choose a passcode"
      onSubmit={savePasscode}
      onBack={() => navigation.goBack()}
    />
  );
}
