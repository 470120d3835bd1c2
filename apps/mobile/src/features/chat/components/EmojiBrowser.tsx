import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/shared/components';
import { useAnnouncement, useStyles } from '@/shared/hooks';
import { spacing, useTheme } from '@/theme';

import {
  applySkinTone,
  listEmojis,
  searchEmojis,
  SKIN_TONES,
  type EmojiCategory,
} from '../utils/emojiCatalog';
import { EmojiButton } from './EmojiButton';
import { EmojiCategoryTabs } from './EmojiCategoryTabs';
import { EmojiGrid } from './EmojiGrid';
import { buildStyles } from './styles/EmojiBrowser.styles';

/** Keeps the search field and the first results above an open keyboard. */
const WINDOW_HEIGHT_FRACTION = 0.68;

interface EmojiBrowserProps {
  selectedEmoji: string | null;
  onSelect: (emoji: string) => void;
}

/**
 * The content of a Sheet. Only the data comes from rn-emoji-keyboard, because the tabs of its own
 * picker have no accessibility label and are 28 points wide.
 */
export function EmojiBrowser({ selectedEmoji, onSelect }: EmojiBrowserProps) {
  const styles = useStyles(buildStyles);
  const { colors, colorScheme } = useTheme();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const sheetBottomPadding = useSafeAreaInsets().bottom + spacing.lg;
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<EmojiCategory>('smileys_emotion');
  const [toneModifier, setToneModifier] = useState('');
  const [isChoosingTone, setIsChoosingTone] = useState(false);
  const isSearching = query.trim() !== '';
  const entries = (isSearching ? searchEmojis(query) : listEmojis(category)).map((entry) => ({
    ...entry,
    emoji: applySkinTone(entry, toneModifier),
  }));
  useAnnouncement(entries.length === 0 ? 'No emoji found' : undefined);

  function selectTone(modifier: string) {
    setToneModifier(modifier);
    setIsChoosingTone(false);
    setCategory('people_body');
  }

  return (
    <View style={[styles.container, { height, marginBottom: -sheetBottomPadding }]}>
      <View style={styles.header}>
        <View style={styles.field}>
          <Icon name="search-outline" size={18} color="textMuted" />
          <TextInput
            aria-label="Search emoji"
            placeholder="Search emoji"
            placeholderTextColor={colors.textMuted}
            keyboardAppearance={colorScheme}
            selectionColor={colors.accent}
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            maxFontSizeMultiplier={1.6}
            value={query}
            onChangeText={setQuery}
            style={styles.input}
          />
        </View>
        <EmojiButton
          emoji={`✋${toneModifier}`}
          label="Skin tone"
          aria-expanded={isChoosingTone}
          isHighlighted={isChoosingTone}
          onPress={() => setIsChoosingTone(!isChoosingTone)}
        />
      </View>
      {isChoosingTone && (
        <View role="radiogroup" aria-label="Skin tone" style={styles.skinTones}>
          {SKIN_TONES.map(({ modifier, label }) => (
            <EmojiButton
              key={label}
              role="radio"
              emoji={`✋${modifier}`}
              label={label}
              aria-checked={modifier === toneModifier}
              isHighlighted={modifier === toneModifier}
              onPress={() => selectTone(modifier)}
            />
          ))}
        </View>
      )}
      {!isChoosingTone && !isSearching && (
        <EmojiCategoryTabs category={category} onChange={setCategory} />
      )}
      <EmojiGrid
        // A new list starts at its first row.
        key={isSearching ? query : category}
        entries={entries}
        selectedEmoji={selectedEmoji}
        bottomPadding={sheetBottomPadding}
        onSelect={onSelect}
      />
    </View>
  );
}
