import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from '@/shared/hooks';
import { ThemeProvider } from '@/theme';

import { buildStyles } from './styles/MediaScreen.styles';

/** Black in both colour schemes. `onClose` serves VoiceOver's escape gesture. */
export function MediaScreen({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const styles = useStyles(buildStyles);

  return (
    <View testID="media-screen" style={styles.screen} onAccessibilityEscape={onClose}>
      <StatusBar style="light" />
      <ThemeProvider colorScheme="dark">{children}</ThemeProvider>
    </View>
  );
}
