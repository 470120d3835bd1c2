import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  summary: { gap: spacing.sm, marginTop: spacing.xl },
  description: { marginBottom: spacing.lg },
});
