import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  illustration: { marginBottom: spacing.lg },
  compactIllustration: { alignItems: 'center', marginBottom: spacing.sm },
  rows: { gap: 20, marginTop: spacing.xxl },
  compactRows: { gap: spacing.lg, marginTop: 20 },
});
