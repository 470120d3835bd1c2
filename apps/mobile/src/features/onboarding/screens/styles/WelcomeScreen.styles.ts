import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-around', gap: spacing.lg },
  header: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.md },
  features: { gap: spacing.xl },
});
