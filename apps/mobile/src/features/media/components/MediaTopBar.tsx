import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '@/shared/components';
import { spacing } from '@/theme';

import { styles } from './styles/MediaTopBar.styles';

interface MediaTopBarProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  onClose: () => void;
}

export function MediaTopBar({ title, subtitle, trailing, onClose }: MediaTopBarProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
      <IconButton icon="close" label="Close" color="onPrimary" onPress={onClose} />
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText role="heading" variant="headline" color="onPrimary" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}
