import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { gap: spacing.md },
  buttons: { gap: spacing.md },
  inert: { pointerEvents: 'none' },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  // A narrow title wraps into two lines of similar length.
  title: { maxWidth: 260, marginTop: spacing.xs },
});
