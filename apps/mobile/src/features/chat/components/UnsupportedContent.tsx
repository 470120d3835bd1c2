import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/shared/components';

import { styles } from './styles/MessageContent.styles';

export function UnsupportedContent({ footer }: { footer: ReactNode }) {
  return (
    <View style={styles.container}>
      <View style={styles.notice}>
        <Icon name="arrow-up-circle-outline" size={20} color="textMuted" />
        <AppText variant="secondary" color="textMuted" style={styles.noticeText}>
          This message needs a newer version of Sotto.
        </AppText>
      </View>
      {footer}
    </View>
  );
}
