import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { useDayLabel, useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/DayLabel.styles';

export const DayLabel = memo(function DayLabel({ timestamp }: { timestamp: number }) {
  const styles = useStyles(buildStyles);
  const label = useDayLabel(timestamp);

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
});
