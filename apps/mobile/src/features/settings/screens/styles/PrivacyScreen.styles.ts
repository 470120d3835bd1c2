import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sections: { gap: spacing.xl, paddingTop: spacing.sm },
    item: { padding: spacing.lg, backgroundColor: colors.surface },
  });
