import { StyleSheet } from 'react-native';

import { fontFamilies, spacing } from '@/theme';

export const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.lg, paddingHorizontal: spacing.xl },
  text: { fontFamily: fontFamilies.medium },
});
