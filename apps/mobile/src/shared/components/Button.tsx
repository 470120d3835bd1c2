import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { useTheme, type ColorToken } from '@/theme';

import { useStyles } from '../hooks/useStyles';
import { AppText } from './AppText';
import { buildStyles } from './styles/Button.styles';

type ButtonVariant = 'primary' | 'neutral' | 'danger' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  neutral: 'text',
  danger: 'onPrimary',
  text: 'primary',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isLoading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isLoading = false,
  disabled = false,
}: ButtonProps) {
  const { colors, gradients } = useTheme();
  const styles = useStyles(buildStyles);
  const hasGradient = !disabled && (variant === 'primary' || variant === 'danger');
  const labelColor = disabled ? 'textMuted' : LABEL_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={({ pressed }) => [
        styles.container,
        variant !== 'text' && styles.filled,
        pressed && styles.pressed,
      ]}
    >
      {hasGradient && (
        <LinearGradient
          colors={gradients[variant]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AppText
        variant={variant === 'text' ? 'bodyStrong' : 'headline'}
        color={labelColor}
        align="center"
        style={isLoading && styles.hidden}
      >
        {label}
      </AppText>
      {isLoading && (
        <ActivityIndicator color={colors[labelColor]} style={StyleSheet.absoluteFill} aria-hidden />
      )}
    </Pressable>
  );
}
