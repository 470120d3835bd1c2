import { Pressable, View } from 'react-native';

import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import type { StorageView } from '../utils/storageItems';
import { buildStyles } from './styles/ViewTabs.styles';

const TABS = [
  { view: 'gallery', label: 'Gallery' },
  { view: 'largest', label: 'Largest first' },
] as const;

interface ViewTabsProps {
  selectedView: StorageView;
  onSelect: (view: StorageView) => void;
}

export function ViewTabs({ selectedView, onSelect }: ViewTabsProps) {
  const styles = useStyles(buildStyles);

  return (
    <View role="tablist" style={styles.container}>
      {TABS.map(({ view, label }) => {
        const isSelected = view === selectedView;
        return (
          <Pressable
            key={view}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(view)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'primary' : 'textMuted'}
              align="center"
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
