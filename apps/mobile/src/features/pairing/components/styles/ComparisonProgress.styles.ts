import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  // Reserved, so that the rings stay in position when the countdown is removed.
  countdown: { minHeight: 72 },
});
