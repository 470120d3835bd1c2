import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.md },
  header: {
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.lg,
    marginBottom: spacing.md,
  },
  compactHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  submitButton: { flex: 1 },
});
