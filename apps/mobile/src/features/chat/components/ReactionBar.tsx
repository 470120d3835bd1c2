import { Pressable, Text, View } from 'react-native';

import { IconButton } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/ReactionBar.styles';

const DEFAULT_REACTIONS = ['❤️', '😂', '😍', '😢', '👍'];

interface ReactionBarProps {
  currentReaction: string | null;
  /** Receives null when `currentReaction` is pressed again. */
  onChange: (emoji: string | null) => void;
  onOpenPicker: () => void;
}

/** A reaction from the picker replaces the last default, so that it can be seen and removed. */
function listReactions(currentReaction: string | null): string[] {
  return currentReaction === null || DEFAULT_REACTIONS.includes(currentReaction)
    ? DEFAULT_REACTIONS
    : [...DEFAULT_REACTIONS.slice(0, -1), currentReaction];
}

export function ReactionBar({ currentReaction, onChange, onOpenPicker }: ReactionBarProps) {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.bar}>
      {listReactions(currentReaction).map((emoji) => {
        const isCurrent = emoji === currentReaction;
        return (
          <Pressable
            key={emoji}
            role="button"
            aria-label={isCurrent ? `Remove your reaction ${emoji}` : `React with ${emoji}`}
            onPress={() => onChange(isCurrent ? null : emoji)}
            style={({ pressed }) => [
              styles.option,
              isCurrent && styles.current,
              pressed && styles.pressed,
            ]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Pressable>
        );
      })}
      <IconButton
        icon="add-circle-outline"
        label="More reactions"
        color="textMuted"
        onPress={onOpenPicker}
      />
    </View>
  );
}
