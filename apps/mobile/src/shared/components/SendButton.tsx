import { LinearGradient } from 'expo-linear-gradient';
import { Pressable } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { styles } from './styles/SendButton.styles';

interface SendButtonProps {
  label?: string;
  icon?: IconName;
  disabled: boolean;
  onPress: () => void;
}

export function SendButton({
  label = 'Send',
  icon = 'arrow-up',
  disabled,
  onPress,
}: SendButtonProps) {
  const { colors, gradients } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <LinearGradient
        colors={disabled ? [colors.primaryContainer, colors.primaryContainer] : gradients.primary}
        style={styles.circle}
      >
        <Icon name={icon} size={24} color={disabled ? 'accent' : 'onPrimary'} />
      </LinearGradient>
    </Pressable>
  );
}
