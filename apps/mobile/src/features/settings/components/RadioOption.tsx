import { Pressable } from 'react-native';

import { AppText, Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/ChoiceRow.styles';

interface RadioOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioOption({ label, isSelected, onPress }: RadioOptionProps) {
  const styles = useStyles(buildStyles);

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Pressable>
  );
}
