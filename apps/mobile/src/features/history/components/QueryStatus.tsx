import { ActivityIndicator } from 'react-native';

import { StatusPanel } from '@/shared/components';
import { useTheme } from '@/theme';

import { styles } from './styles/QueryStatus.styles';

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
    <StatusPanel
      title="That didn't load"
      description="Sotto couldn't read your messages just now."
      onRetry={onRetry}
    />
  );
}
