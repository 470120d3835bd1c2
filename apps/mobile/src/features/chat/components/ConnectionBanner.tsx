import { View } from 'react-native';

import { AppText, InlineIcon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { useConnectionWarning } from '../hooks/useConnectionWarning';
import { buildStyles } from './styles/Banner.styles';

export function ConnectionBanner() {
  const styles = useStyles(buildStyles);
  const warning = useConnectionWarning();
  if (!warning) return null;

  return (
    <View accessible role="alert" style={[styles.banner, styles.connectionBanner]}>
      <InlineIcon name={warning.icon} size={18} color="warning" />
      <AppText color="warning" maxFontSizeMultiplier={1.6} style={styles.message}>
        {warning.message}
      </AppText>
    </View>
  );
}
