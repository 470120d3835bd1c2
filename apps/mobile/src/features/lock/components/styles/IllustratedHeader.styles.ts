import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { gap: spacing.xl, marginBottom: spacing.xxl },
  compactContainer: { gap: spacing.sm, marginBottom: spacing.lg },
  text: { gap: spacing.xs },
});
