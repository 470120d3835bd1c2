import { StyleSheet } from 'react-native';

import { sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surface,
    },
    pressed: { backgroundColor: colors.surfaceVariant },
    pressedOverlay: { backgroundColor: colors.halo },
    // The value wraps below the label on a narrow screen or at a large text size.
    text: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      marginStart: spacing.md,
      marginEnd: spacing.xs,
    },
  });
