import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { gap: spacing.md },
  buttons: { gap: spacing.md },
  inert: { pointerEvents: 'none' },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  title: { marginTop: spacing.xs },
});
