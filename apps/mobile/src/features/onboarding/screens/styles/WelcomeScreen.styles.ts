import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.xl },
  header: { alignItems: 'center', gap: 20 },
  features: { gap: spacing.xl },
  compactGap: { gap: spacing.md },
});
