import type { Ref } from 'react';
import { View, type TextInput } from 'react-native';
import Animated from 'react-native-reanimated';

import { Notice, SecretField } from '@/shared/components';

import { useLock } from '../hooks/useLock';
import type { PasscodeEntry } from '../hooks/usePasscodeEntry';
import { useShakeStyle } from '../hooks/useShakeStyle';
import { styles } from './styles/PasscodeForm.styles';

const ATTEMPTS_WARNING_THRESHOLD = 5;

interface PasscodeFieldProps {
  entry: PasscodeEntry;
  label: string;
  isLabelHidden?: boolean;
  placeholder?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function PasscodeField({ entry, ...fieldProps }: PasscodeFieldProps) {
  const { attemptsLeft } = useLock().settings;
  const shakeStyle = useShakeStyle(entry.rejectionCount);
  const hasAttemptsWarning = attemptsLeft > 0 && attemptsLeft < ATTEMPTS_WARNING_THRESHOLD;

  return (
    <View style={styles.entry}>
      <Animated.View style={shakeStyle}>
        <SecretField
          {...fieldProps}
          value={entry.passcode}
          errorMessage={entry.errorMessage}
          returnKeyType="go"
          submitBehavior="submit"
          onChangeText={entry.changePasscode}
          onSubmitEditing={entry.submitPasscode}
        />
      </Animated.View>
      {hasAttemptsWarning && (
        <Notice
          tone="danger"
          title={attemptsLeft === 1 ? '1 attempt left' : `${attemptsLeft} attempts left`}
          message="After that, this phone erases the conversation."
        />
      )}
    </View>
  );
}
