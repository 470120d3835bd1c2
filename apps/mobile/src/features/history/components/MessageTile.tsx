import { View } from 'react-native';

import { Thumbnail } from '@/features/media';
import { isMediaMessage, type Message } from '@/services';
import { IconTile } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/HistoryRow.styles';

/** A thumbnail, or an icon in the sender's colour. */
export function MessageTile({ message }: { message: Message }) {
  const styles = useStyles(buildStyles);

  if (isMediaMessage(message) && message.kind !== 'voice') {
    return (
      <View style={styles.thumbnail}>
        <Thumbnail message={message} />
      </View>
    );
  }

  return (
    <IconTile
      icon={message.kind === 'voice' ? 'mic-outline' : 'chatbubble-outline'}
      tone={message.isOutgoing ? 'primary' : 'secondary'}
    />
  );
}
