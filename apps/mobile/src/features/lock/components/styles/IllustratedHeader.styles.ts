import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { gap: spacing.lg, marginBottom: spacing.xl },
  compactContainer: { gap: spacing.md, marginBottom: spacing.lg },
});
