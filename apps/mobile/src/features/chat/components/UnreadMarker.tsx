import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/UnreadMarker.styles';

export function UnreadMarker() {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.container}>
      <View style={styles.divider} />
      <AppText role="heading" variant="caption" color="primary" style={styles.label}>
        New messages
      </AppText>
      <View style={styles.divider} />
    </View>
  );
}
