import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { gap: spacing.xl, marginBottom: spacing.xl },
  compactContainer: { gap: spacing.md, marginBottom: spacing.lg },
  text: { gap: spacing.xs },
});
