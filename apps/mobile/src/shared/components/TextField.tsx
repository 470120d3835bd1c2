import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme';

import { useStyles } from '../hooks/useStyles';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { buildStyles } from './styles/TextField.styles';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` and marks the field as invalid. */
  errorMessage?: string;
  /** Marks the field as invalid when its error is displayed elsewhere. */
  isInvalid?: boolean;
  isValid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  inputStyle?: TextInputProps['style'];
  ref?: Ref<TextInput>;
}

/** Autocorrection and autofill default to off, which keeps codes out of the keyboard's dictionary. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  isValid = false,
  leading,
  trailing,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          maxFontSizeMultiplier={2}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          style={[styles.input, inputStyle]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isValid && <Icon name="checkmark-circle" size={20} color="secondary" />}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
