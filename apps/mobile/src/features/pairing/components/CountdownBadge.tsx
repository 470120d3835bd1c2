import { View } from 'react-native';

import { AppText, Icon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { formatSeconds } from '@/shared/utils';

import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { buildStyles } from './styles/CountdownBadge.styles';

export function CountdownBadge({ expiresAt }: { expiresAt: number }) {
  const styles = useStyles(buildStyles);
  const remainingSeconds = useRemainingSeconds(expiresAt);

  return (
    <View accessible role="timer" style={styles.container}>
      <Icon name="time-outline" size={18} color="secondary" />
      <AppText variant="bodyStrong" color="secondary" style={styles.time}>
        {`${formatSeconds(remainingSeconds)} left`}
      </AppText>
    </View>
  );
}
