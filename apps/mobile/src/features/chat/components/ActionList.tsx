import { Pressable, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { ACTION_LABELS, type ActionName } from '../utils/availableActions';
import { buildStyles } from './styles/ActionList.styles';

const ACTION_ICONS: Record<ActionName, IconName> = {
  reply: 'arrow-undo-outline',
  copy: 'copy-outline',
  edit: 'create-outline',
  star: 'star-outline',
  unstar: 'star',
  delete: 'trash-outline',
};

interface ActionListProps {
  actionNames: ActionName[];
  onSelect: (name: ActionName) => void;
}

export function ActionList({ actionNames, onSelect }: ActionListProps) {
  const styles = useStyles(buildStyles);

  return (
    <View role="menu" style={styles.list}>
      {actionNames.map((name, index) => {
        const color = name === 'delete' ? 'danger' : 'text';
        return (
          <Pressable
            key={name}
            role="menuitem"
            aria-label={ACTION_LABELS[name]}
            onPress={() => onSelect(name)}
            style={({ pressed }) => [
              styles.item,
              index > 0 && styles.divider,
              pressed && styles.pressed,
            ]}
          >
            <AppText color={color} maxFontSizeMultiplier={2}>
              {ACTION_LABELS[name]}
            </AppText>
            <Icon name={ACTION_ICONS[name]} size={20} color={color} />
          </Pressable>
        );
      })}
    </View>
  );
}
