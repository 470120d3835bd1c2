import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      justifyContent: 'center',
      overflow: 'hidden',
    },
    filled: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.xl,
      backgroundColor: colors.outline,
    },
    pressed: { opacity: PRESSED_OPACITY },
    hidden: { opacity: 0 },
  });
