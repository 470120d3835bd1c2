import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText } from '@/shared/components';
import { sizes } from '@/theme';

import type { EmojiEntry } from '../utils/emojiCatalog';
import { EmojiButton } from './EmojiButton';
import { GRID_PADDING, styles } from './styles/EmojiGrid.styles';

interface EmojiGridProps {
  entries: EmojiEntry[];
  selectedEmoji: string | null;
  bottomPadding: number;
  onSelect: (emoji: string) => void;
}

export function EmojiGrid({ entries, selectedEmoji, bottomPadding, onSelect }: EmojiGridProps) {
  const { width } = useWindowDimensions();

  if (entries.length === 0) {
    return (
      <View accessible style={styles.noResults}>
        <AppText aria-hidden align="center" allowFontScaling={false} style={styles.illustration}>
          🧐
        </AppText>
        <AppText variant="headline" align="center">
          No emoji found
        </AppText>
        <AppText variant="secondary" color="textMuted" align="center">
          Try another word, like “heart” or “sun”.
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      <FlashList
        data={entries}
        numColumns={Math.floor((width - 2 * GRID_PADDING) / sizes.touchTarget)}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <EmojiButton
              emoji={item.emoji}
              label={item.name}
              isHighlighted={item.emoji === selectedEmoji}
              onPress={() => onSelect(item.emoji)}
            />
          </View>
        )}
        // On Android, the sheet's pan gesture cancels React Native's own ScrollView.
        renderScrollComponent={ScrollView}
        nestedScrollEnabled
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomPadding }}
      />
    </View>
  );
}
