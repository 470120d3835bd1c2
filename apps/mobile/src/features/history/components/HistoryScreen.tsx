import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { buildStyles } from './styles/HistoryScreen.styles';

/** Unlike `Screen` it does not scroll, so that a virtualized list can. */
export function HistoryScreen({ children }: { children: ReactNode }) {
  const { colorScheme } = useTheme();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
