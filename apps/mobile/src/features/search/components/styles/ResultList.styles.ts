import { StyleSheet } from 'react-native';

import { gutters, spacing } from '@/theme';

export const styles = StyleSheet.create({
  count: { paddingHorizontal: gutters.settings, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  spinner: { padding: spacing.lg },
});
