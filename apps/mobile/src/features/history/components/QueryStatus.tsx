import { ActivityIndicator } from 'react-native';

import { Button } from '@/shared/components';
import { useTheme } from '@/theme';

import { HistoryPlaceholder } from './HistoryPlaceholder';
import { styles } from './styles/HistoryPlaceholder.styles';

interface QueryStatusProps {
  status: 'loading' | 'failed';
  onRetry: () => void;
}

export function QueryStatus({ status, onRetry }: QueryStatusProps) {
  const { colors } = useTheme();

  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }

  return (
    <HistoryPlaceholder
      icon="alert-circle-outline"
      title="That didn't load"
      description="Sotto couldn't read your messages just now."
      action={<Button label="Try again" variant="neutral" onPress={onRetry} />}
    />
  );
}
