import { Pressable } from 'react-native';

import { Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import type { BiometricLabel } from '../utils/biometricLabels';
import { buildStyles } from './styles/BiometricButton.styles';

export function BiometricButton({
  label,
  onPress,
}: {
  label: BiometricLabel;
  onPress: () => void;
}) {
  const styles = useStyles(buildStyles);

  return (
    <Pressable
      role="button"
      aria-label={`Unlock with ${label.name}`}
      onPress={onPress}
      style={({ pressed }) => [styles.container, pressed && styles.pressed]}
    >
      <Icon name={label.icon} size={26} color="primary" />
    </Pressable>
  );
}
