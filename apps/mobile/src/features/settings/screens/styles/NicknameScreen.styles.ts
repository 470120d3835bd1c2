import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.lg },
  compactHeader: { marginBottom: spacing.md },
  fieldAvatar: { marginStart: -spacing.sm },
});
