import { StyleSheet } from 'react-native';

import { gutters, spacing } from '@/theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: gutters.form },
  title: { marginTop: spacing.lg, marginBottom: spacing.sm },
  description: { maxWidth: 272 },
  action: { minWidth: 180, marginTop: spacing.xl },
});
