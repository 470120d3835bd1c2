import { Pressable, ScrollView } from 'react-native';

import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { triggerSelectionHaptic } from '@/shared/utils';

import { buildStyles } from './styles/SuggestionBar.styles';

interface SuggestionBarProps {
  words: string[];
  onSelect: (word: string) => void;
}

export function SuggestionBar({ words, onSelect }: SuggestionBarProps) {
  const styles = useStyles(buildStyles);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {words.map((word) => (
        <Pressable
          key={word}
          role="button"
          aria-label={word}
          onPress={() => {
            triggerSelectionHaptic();
            onSelect(word);
          }}
          style={({ pressed }) => [styles.chip, pressed && styles.pressed]}
        >
          <AppText variant="secondaryStrong" color="primary">
            {word}
          </AppText>
        </Pressable>
      ))}
    </ScrollView>
  );
}
