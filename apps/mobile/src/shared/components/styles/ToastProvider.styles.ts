import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    toast: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      marginTop: spacing.sm,
      borderRadius: radii.field,
      boxShadow: `0 6px 24px ${colors.shadow}`,
      pointerEvents: 'none',
    },
  });
