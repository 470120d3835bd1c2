import type { RootScreenProps } from '@/navigation/routes';
import { useAppService, useToast } from '@/shared/hooks';

import { CurrentPasscodeForm } from '../components/CurrentPasscodeForm';

export function RemovePasscodeScreen({ navigation }: RootScreenProps<'RemovePasscode'>) {
  const { lock } = useAppService();
  const { showSuccessToast } = useToast();

  function returnToSettings() {
    showSuccessToast('Your passcode is removed.');
    // The user can navigate back during key derivation, and `popTo` could then replace Chat.
    if (navigation.isFocused()) navigation.popTo('Settings');
  }

  return (
    <CurrentPasscodeForm
      title="Remove your passcode?"
      description="Sotto will stop locking, so anyone who can open this phone can read your conversation."
      submitLabel="Remove passcode"
      checkPasscode={(passcode) => lock.removePasscode(passcode)}
      onAccepted={returnToSettings}
      onBack={() => navigation.goBack()}
    />
  );
}
