import { Pressable, Text, View } from 'react-native';

import type { Message } from '@/services';
import { usePeerName, useStyles } from '@/shared/hooks';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useMessageMutations } from '../hooks/useMessageMutations';
import { buildStyles, CHIP_HIT_SLOP } from './styles/ReactionChips.styles';

export function ReactionChips({ message }: { message: Message }) {
  const styles = useStyles(buildStyles);
  const { peerName } = usePeerName();
  const isReadOnly = useIsReadOnly();
  const { setReaction } = useMessageMutations(message);
  const { ownReaction, peerReaction, isOutgoing } = message;

  const renderEmoji = (emoji: string) => (
    <Text maxFontSizeMultiplier={1.5} style={styles.emoji}>
      {emoji}
    </Text>
  );

  return (
    <View style={[styles.chips, isOutgoing && styles.outgoing]}>
      {peerReaction !== null && (
        <View
          accessible
          role="img"
          aria-label={`${peerName} reacted ${peerReaction}`}
          style={styles.chip}
        >
          {renderEmoji(peerReaction)}
        </View>
      )}
      {ownReaction !== null && (
        <Pressable
          role="button"
          aria-label={`Remove your reaction ${ownReaction}`}
          disabled={isReadOnly}
          hitSlop={CHIP_HIT_SLOP}
          onPress={() => setReaction(null)}
          style={({ pressed }) => [styles.chip, styles.ownChip, pressed && styles.pressed]}
        >
          {renderEmoji(ownReaction)}
        </Pressable>
      )}
    </View>
  );
}
