import { View } from 'react-native';

import { IconButton } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { EmojiButton } from './EmojiButton';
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
          <EmojiButton
            key={emoji}
            emoji={emoji}
            label={isCurrent ? `Remove your reaction ${emoji}` : `React with ${emoji}`}
            isHighlighted={isCurrent}
            onPress={() => onChange(isCurrent ? null : emoji)}
          />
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
