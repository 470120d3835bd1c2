import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme';

import { Icon, type IconName } from './Icon';
import { styles } from './styles/IconButton.styles';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.container, (pressed || disabled) && styles.dimmed]}
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  );
}
