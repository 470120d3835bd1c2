import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  incoming: { alignItems: 'flex-start' },
  outgoing: { alignItems: 'flex-end' },
  emoji: { fontSize: 48, lineHeight: 60 },
  footer: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
