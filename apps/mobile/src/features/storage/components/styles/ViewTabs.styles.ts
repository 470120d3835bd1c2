import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
    tab: {
      flex: 1,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.surfaceVariant,
    },
    selected: { borderColor: colors.outline, backgroundColor: colors.surface },
    pressed: { opacity: PRESSED_OPACITY },
  });
