import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { MAX_PASSCODE_ATTEMPTS } from '@/services';
import { Button, FeatureRow, Screen } from '@/shared/components';
import { useSession } from '@/shared/hooks';

import { FeatureList } from '../components/FeatureList';
import { IllustratedHeader } from '../components/IllustratedHeader';
import { useLock } from '../hooks/useLock';

export function PasscodeOfferScreen({ navigation }: RootScreenProps<'PasscodeOffer'>) {
  const { pairing } = useSession();
  const { hasPasscode } = useLock().settings;
  const isFocused = useIsFocused();

  // Back navigation can return here after the passcode is saved.
  useEffect(() => {
    if (isFocused && hasPasscode) pairing.dismissResult();
  }, [hasPasscode, isFocused, pairing]);

  return (
    <Screen
      isCentered
      footer={
        <>
          <Button label="Set passcode" onPress={() => navigation.navigate('SetPasscode')} />
          <Button label="Skip" variant="text" onPress={() => pairing.dismissResult()} />
        </>
      }
    >
      <IllustratedHeader
        icon="lock-closed-outline"
        title="Add a passcode?"
        description="You can also do this later, in Settings."
      />
      <FeatureList>
        <FeatureRow
          icon="eye-off-outline"
          title="For your eyes only"
          description="It encrypts your history."
        />
        <FeatureRow
          icon="key-outline"
          title="Nobody can reset it"
          description="Pick one you won't forget."
        />
        <FeatureRow
          icon="flame-outline"
          tone="danger"
          title="No room for guessing"
          description={`${MAX_PASSCODE_ATTEMPTS} wrong tries erase your\u00A0copy.`}
        />
      </FeatureList>
    </Screen>
  );
}
