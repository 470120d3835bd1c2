import { Pressable, View } from 'react-native';

import type { Message } from '@/services';
import { AppText } from '@/shared/components';
import { usePeerName, useStyles } from '@/shared/hooks';

import { useMessageJump } from '../hooks/useMessageJump';
import { describeMessage } from '../utils/describeMessage';
import { QuoteCard } from './QuoteCard';
import { buildStyles } from './styles/ReplyQuote.styles';

/** The original of `reply`, at the top of its bubble. A tap jumps to it. */
export function ReplyQuote({ reply }: { reply: Message }) {
  const styles = useStyles(buildStyles);
  const { peerName, midSentencePeerName } = usePeerName();
  const jumpToMessage = useMessageJump();
  const original = reply.quoted && { ...reply.quoted, quoted: null };

  return (
    <View style={styles.quote}>
      <View style={[styles.tint, reply.isOutgoing && styles.outgoingTint]} />
      {original === null || original.kind === 'deleted' ? (
        <View style={styles.deleted}>
          <AppText variant="secondary" color="textMuted">
            Original message deleted
          </AppText>
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={`Reply to ${original.isOutgoing ? 'you' : midSentencePeerName}: ${describeMessage(original)}`}
          accessibilityHint="Shows the original message"
          onPress={() => jumpToMessage(original.id)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <QuoteCard
            title={original.isOutgoing ? 'You' : peerName}
            message={original}
            lineCount={2}
          />
        </Pressable>
      )}
    </View>
  );
}
