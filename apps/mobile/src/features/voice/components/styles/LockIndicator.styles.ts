import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    indicator: {
      position: 'absolute',
      bottom: sizes.touchTarget + spacing.xl,
      width: sizes.touchTarget,
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.outline,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: `0 4px 12px ${colors.shadow}`,
      pointerEvents: 'none',
    },
  });
