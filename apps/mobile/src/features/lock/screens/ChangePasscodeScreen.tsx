import { invariant } from 'es-toolkit';
import { useState } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { useAppService, useToast } from '@/shared/hooks';

import { CurrentPasscodeForm } from '../components/CurrentPasscodeForm';
import { NewPasscodeForm } from '../components/NewPasscodeForm';

export function ChangePasscodeScreen({ navigation }: RootScreenProps<'ChangePasscode'>) {
  const { lock } = useAppService();
  const { showSuccessToast } = useToast();
  // Not a route parameter, because the navigation state is retained while the app is locked.
  const [verifiedPasscode, setVerifiedPasscode] = useState<string | null>(null);

  async function changePasscode(currentPasscode: string, newPasscode: string) {
    const result = await lock.changePasscode(currentPasscode, newPasscode);
    invariant(result === 'accepted', `changePasscode returned ${result} for a verified passcode`);
    showSuccessToast('Your passcode is changed.');
    // The user can navigate back during key derivation, and `popTo` could then replace Chat.
    if (navigation.isFocused()) navigation.popTo('Settings');
  }

  if (verifiedPasscode === null) {
    return (
      <CurrentPasscodeForm
        title="Change your passcode"
        description="First, enter the one you use now."
        submitLabel="Continue"
        checkPasscode={(passcode) => lock.verifyPasscode(passcode)}
        onAccepted={setVerifiedPasscode}
        onBack={() => navigation.goBack()}
      />
    );
  }

  return (
    <NewPasscodeForm
      title="Choose a new passcode"
      onSubmit={(newPasscode) => changePasscode(verifiedPasscode, newPasscode)}
      onBack={() => navigation.goBack()}
    />
  );
}
