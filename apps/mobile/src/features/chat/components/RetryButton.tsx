import { Pressable } from 'react-native';

import type { Message } from '@/services';
import { AppText, InlineIcon } from '@/shared/components';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useMessageMutations } from '../hooks/useMessageMutations';
import { styles } from './styles/RetryButton.styles';

export function RetryButton({ message }: { message: Message }) {
  const { retryMessage } = useMessageMutations(message);
  const isReadOnly = useIsReadOnly();
  if (isReadOnly) return null;

  return (
    <Pressable
      role="button"
      onPress={retryMessage}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <InlineIcon name="refresh" size={16} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.label}>
        Not delivered.{' '}
        <AppText variant="secondaryStrong" color="danger">
          Retry
        </AppText>
      </AppText>
    </Pressable>
  );
}
