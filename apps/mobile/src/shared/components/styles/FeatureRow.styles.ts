import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  compact: { alignItems: 'flex-start', gap: spacing.md },
  chevron: { alignSelf: 'center' },
  text: { flex: 1 },
});
