import { StyleSheet } from 'react-native';

import { fontFamilies, gutters, radii, sizes, spacing, typography, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.xs,
      paddingEnd: gutters.settings,
      paddingBottom: spacing.sm,
    },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.md,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      fontFamily: fontFamilies.regular,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  });
