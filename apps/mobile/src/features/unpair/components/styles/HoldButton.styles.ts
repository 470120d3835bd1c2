import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      overflow: 'hidden',
      backgroundColor: colors.dangerFill,
    },
    fill: {
      position: 'absolute',
      inset: 0,
      transformOrigin: 'left',
      backgroundColor: colors.dangerFillDark,
    },
    label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  });
