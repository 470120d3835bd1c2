import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  inlineFooter: { position: 'absolute', end: spacing.md, bottom: spacing.sm },
  notice: { flexDirection: 'row', gap: spacing.sm },
  noticeText: { flexShrink: 1 },
});
