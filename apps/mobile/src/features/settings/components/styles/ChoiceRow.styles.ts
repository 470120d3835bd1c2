import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { gap: spacing.lg },
    header: { gap: spacing.sm },
    option: {
      minHeight: sizes.touchTarget + spacing.sm,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.field,
    },
    selected: { backgroundColor: colors.primaryContainer },
    pressed: { opacity: PRESSED_OPACITY },
    label: { flex: 1 },
  });
