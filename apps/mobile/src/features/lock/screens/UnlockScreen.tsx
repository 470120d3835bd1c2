import { useStore } from '@nanostores/react';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { View, type TextInput } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { AppText, Button, Notice, Screen, SealLogo } from '@/shared/components';
import { useAppService, useIsShortWindow } from '@/shared/hooks';
import { openKeyboard } from '@/shared/utils/openKeyboard';

import { BiometricButton } from '../components/BiometricButton';
import { PasscodeField } from '../components/PasscodeField';
import { useBiometricUnlock } from '../hooks/useBiometricUnlock';
import { useLock } from '../hooks/useLock';
import { usePasscodeEntry } from '../hooks/usePasscodeEntry';
import { styles } from './styles/UnlockScreen.styles';

export function UnlockScreen({ navigation }: RootScreenProps<'Unlock'>) {
  const { lock, biometricLabel } = useLock();
  const entry = usePasscodeEntry((passcode) => lock.unlockWithPasscode(passcode));
  const biometrics = useBiometricUnlock();
  const isShortWindow = useIsShortWindow();
  const inputRef = useRef<TextInput>(null);
  const isAppActive = useStore(useAppService().visibility) === 'active';
  const shouldFocusInput = useIsFocused() && isAppActive && !biometrics.isAvailable;

  // `autoFocus` would open the keyboard in the background, where this screen usually mounts.
  useEffect(() => {
    if (shouldFocusInput) openKeyboard(inputRef.current);
  }, [shouldFocusInput]);

  const footer = (
    <>
      <View style={styles.actions}>
        <View style={styles.submitButton}>
          <Button label="Unlock" isLoading={entry.isChecking} onPress={entry.submitPasscode} />
        </View>
        {biometrics.isAvailable && biometricLabel && (
          <BiometricButton label={biometricLabel} onPress={biometrics.showPrompt} />
        )}
      </View>
      <Button
        label="Forgot passcode?"
        variant="text"
        onPress={() => navigation.navigate('ForgotPasscode')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <View style={isShortWindow ? styles.compactHeader : styles.header}>
          {/* On a short phone, the space above the keyboard is needed for the attempts warning. */}
          <SealLogo size={isShortWindow ? 32 : 76} />
          <AppText
            role="heading"
            variant={isShortWindow ? 'subtitle' : 'title'}
            align="center"
            style={styles.title}
          >
            Enter your passcode
          </AppText>
        </View>
        <PasscodeField
          ref={inputRef}
          entry={entry}
          label="Passcode"
          isLabelHidden
          placeholder="Passcode"
        />
        {biometrics.isInvalidated && biometricLabel && (
          <Notice
            tone="warning"
            message={`This phone's ${biometricLabel.name} settings changed. Enter your passcode, then turn ${biometricLabel.name} on again in Settings.`}
          />
        )}
      </View>
    </Screen>
  );
}
