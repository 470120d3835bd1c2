import { StyleSheet } from 'react-native';

import { gutters, spacing } from '@/theme';

export const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: gutters.form },
  heading: { maxWidth: 272, marginTop: spacing.lg },
  action: { minWidth: 180, marginTop: spacing.xl },
});
