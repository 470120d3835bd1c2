import { View } from 'react-native';

import type { Message } from '@/services';
import { IconButton } from '@/shared/components';
import { useAnnouncement, useStyles } from '@/shared/hooks';

import { QuoteCard } from './QuoteCard';
import { buildStyles } from './styles/ComposerQuote.styles';

interface ComposerQuoteProps {
  title: string;
  message: Message;
  cancelLabel: string;
  onCancel: () => void;
}

/** The message that the composer is replying to or editing. */
export function ComposerQuote({ title, message, cancelLabel, onCancel }: ComposerQuoteProps) {
  const styles = useStyles(buildStyles);
  useAnnouncement(title);

  return (
    <View testID="composer-quote" style={styles.row}>
      <View accessible style={styles.card}>
        <QuoteCard title={title} message={message} lineCount={1} />
      </View>
      <IconButton icon="close" label={cancelLabel} color="textMuted" onPress={onCancel} />
    </View>
  );
}
