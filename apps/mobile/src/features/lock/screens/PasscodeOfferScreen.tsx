import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { MAX_PASSCODE_ATTEMPTS } from '@/services';
import { Button, FeatureRow, Screen } from '@/shared/components';
import { useIsShortWindow, useSession } from '@/shared/hooks';

import { IllustratedHeader } from '../components/IllustratedHeader';
import { useLock } from '../hooks/useLock';
import { styles } from './styles/FeatureList.styles';

export function PasscodeOfferScreen({ navigation }: RootScreenProps<'PasscodeOffer'>) {
  const { pairing } = useSession();
  const { hasPasscode } = useLock().settings;
  const isFocused = useIsFocused();
  const isShortWindow = useIsShortWindow();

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
      <View style={isShortWindow ? styles.compactFeatures : styles.features}>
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
          description={`${MAX_PASSCODE_ATTEMPTS} wrong attempts erase your copy.`}
        />
      </View>
    </Screen>
  );
}
