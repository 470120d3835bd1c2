import { LinearGradient } from 'expo-linear-gradient';
import { Pressable } from 'react-native';

import { useTheme } from '@/theme';

import { Icon } from './Icon';
import { styles } from './styles/SendButton.styles';

interface SendButtonProps {
  disabled: boolean;
  onPress: () => void;
}

export function SendButton({ disabled, onPress }: SendButtonProps) {
  const { colors, gradients } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label="Send"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <LinearGradient
        colors={disabled ? [colors.primaryContainer, colors.primaryContainer] : gradients.primary}
        style={styles.circle}
      >
        <Icon name="arrow-up" size={24} color={disabled ? 'accent' : 'onPrimary'} />
      </LinearGradient>
    </Pressable>
  );
}
