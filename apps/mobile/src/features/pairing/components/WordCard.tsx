import { Text, View } from 'react-native';

import { useStyles } from '@/shared/hooks';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { buildStyles } from './styles/WordCard.styles';
import { WordNumber } from './WordNumber';

interface WordCardProps {
  index: number;
  /** The card shows a placeholder while there is no valid code. */
  word: string | undefined;
}

export function WordCard({ index, word }: WordCardProps) {
  const styles = useStyles(buildStyles);
  const { isNarrow, isShort } = useLayoutSize();

  return (
    <View style={[styles.container, isShort && styles.compactContainer]}>
      <WordNumber index={index} />
      {word === undefined ? (
        <View style={styles.placeholder} />
      ) : (
        <Text
          testID="code-word"
          aria-label={`${index + 1}: ${word}`}
          maxFontSizeMultiplier={2}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.word, !isNarrow && styles.largeWord]}
        >
          {word}
        </Text>
      )}
    </View>
  );
}
