import { useState } from 'react';
import { Platform } from 'react-native';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

// Android keyboards learn unmasked text unless the input type is a password variation.
const REVEALED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'default';

type SecretFieldProps = Omit<TextFieldProps, 'secureTextEntry' | 'keyboardType' | 'trailing'>;

export function SecretField({ label, ...fieldProps }: SecretFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      {...fieldProps}
      label={label}
      secureTextEntry={!isRevealed}
      keyboardType={isRevealed ? REVEALED_KEYBOARD_TYPE : 'default'}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
