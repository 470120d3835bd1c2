import { StyleSheet } from 'react-native';

import { gutters, PRESSED_OPACITY, radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flexGrow: 0, marginHorizontal: -gutters.form },
    // The minimum height keeps the footer still while suggestions appear and disappear.
    content: {
      flexGrow: 1,
      minHeight: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.sm,
    },
    chip: {
      minWidth: 80,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    pressed: { opacity: PRESSED_OPACITY },
  });
