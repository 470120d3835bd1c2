import { StyleSheet } from 'react-native';

import { gutters, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      paddingTop: spacing.lg,
      paddingHorizontal: gutters.chat,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
  });
