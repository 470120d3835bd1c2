import { StyleSheet } from 'react-native';

import { gutters, spacing } from '@/theme';

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: gutters.form,
  },
  title: { marginTop: spacing.sm },
  description: { maxWidth: 272 },
});
