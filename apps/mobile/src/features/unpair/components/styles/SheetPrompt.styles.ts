import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { gap: spacing.md },
  buttons: { gap: spacing.sm },
  inert: { pointerEvents: 'none' },
  summary: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
});
