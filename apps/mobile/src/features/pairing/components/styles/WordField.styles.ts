import { StyleSheet } from 'react-native';

import { fontFamilies, spacing } from '@/theme';

export const styles = StyleSheet.create({
  leading: { minWidth: spacing.lg, alignItems: 'center', marginStart: -6, marginEnd: -2 },
  input: { marginEnd: -spacing.sm, fontFamily: fontFamilies.semiBold },
  narrowInput: { fontSize: 16, letterSpacing: -0.2 },
});
