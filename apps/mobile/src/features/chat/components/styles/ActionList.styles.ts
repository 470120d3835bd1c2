import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: {
      width: 240,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    item: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      minHeight: 48,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.lg,
    },
    divider: { borderTopWidth: 1, borderTopColor: colors.outline },
    pressed: { backgroundColor: colors.surfaceVariant },
  });
