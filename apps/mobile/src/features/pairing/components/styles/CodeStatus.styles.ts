import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  compactContainer: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flexShrink: 1 },
});
