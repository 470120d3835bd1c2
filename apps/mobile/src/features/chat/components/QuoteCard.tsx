import { View } from 'react-native';

import { Thumbnail } from '@/features/media';
import { isMediaMessage, type Message } from '@/services';
import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { describeMessage } from '../utils/describeMessage';
import { buildStyles } from './styles/QuoteCard.styles';

interface QuoteCardProps {
  title: string;
  message: Message;
  lineCount: number;
}

/** The summary of a message, in a reply's bubble or above the composer. */
export function QuoteCard({ title, message, lineCount }: QuoteCardProps) {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText variant="caption" color="primary" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={lineCount}>
          {describeMessage(message)}
        </AppText>
      </View>
      {isMediaMessage(message) && message.kind !== 'voice' && (
        <View aria-hidden style={styles.thumbnail}>
          <Thumbnail message={message} />
        </View>
      )}
    </View>
  );
}
