import { Pressable } from 'react-native';

import { AppText, Icon } from '@/shared/components';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useMessageRetry } from '../hooks/useMessageRetry';
import { styles } from './styles/RetryButton.styles';

export function RetryButton({ messageId }: { messageId: string }) {
  const retryMessage = useMessageRetry(messageId);
  const isReadOnly = useIsReadOnly();
  if (isReadOnly) return null;

  return (
    <Pressable
      role="button"
      onPress={retryMessage}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name="refresh" size={16} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.label}>
        Not delivered.{' '}
        <AppText variant="secondaryStrong" color="danger">
          Retry
        </AppText>
      </AppText>
    </Pressable>
  );
}
