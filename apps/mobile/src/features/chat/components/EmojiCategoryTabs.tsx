import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { EMOJI_CATEGORIES, type EmojiCategory } from '../utils/emojiCatalog';
import { buildStyles } from './styles/EmojiCategoryTabs.styles';

interface EmojiCategoryTabsProps {
  category: EmojiCategory;
  onChange: (category: EmojiCategory) => void;
}

export function EmojiCategoryTabs({ category, onChange }: EmojiCategoryTabsProps) {
  const styles = useStyles(buildStyles);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
    >
      <View role="tablist" style={styles.tabs}>
        {EMOJI_CATEGORIES.map(({ value, label }) => {
          const isSelected = value === category;
          return (
            <Pressable
              key={value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(value)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <AppText variant="secondaryStrong" color={isSelected ? 'primary' : 'textMuted'}>
                  {label}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
