import { StyleSheet } from 'react-native';

import { gutters, spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: gutters.form },
});
