import { View } from 'react-native';

import { Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/Selection.styles';

interface SelectionMarkProps {
  isSelected: boolean;
  isOverMedia?: boolean;
}

export function SelectionMark({ isSelected, isOverMedia = false }: SelectionMarkProps) {
  const styles = useStyles(buildStyles);

  return (
    <View
      style={[
        styles.mark,
        isOverMedia ? styles.markOverMedia : styles.markBesideTile,
        isSelected && styles.selectedMark,
      ]}
    >
      {isSelected && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}
