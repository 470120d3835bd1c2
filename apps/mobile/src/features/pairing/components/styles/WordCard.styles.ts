import { StyleSheet } from 'react-native';

import { fontFamilies, radii, sizes, spacing, typography, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      minHeight: 68,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingStart: spacing.lg,
      paddingEnd: spacing.xs,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    compactContainer: { minHeight: sizes.touchTarget, gap: spacing.sm, paddingStart: spacing.md },
    word: { flex: 1 },
    largeWord: { ...typography.subtitle, fontFamily: fontFamilies.semiBold },
    placeholder: {
      width: '55%',
      height: 12,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
  });
