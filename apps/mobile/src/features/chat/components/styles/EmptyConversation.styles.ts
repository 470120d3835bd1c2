import { StyleSheet } from 'react-native';

import { gutters, spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: gutters.form },
  title: { marginTop: spacing.lg },
  description: { maxWidth: 290, marginTop: spacing.sm },
});
