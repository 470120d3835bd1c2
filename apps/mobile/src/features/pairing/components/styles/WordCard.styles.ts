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
    // No `lineHeight`: with one, `adjustsFontSizeToFit` on iOS can shrink a word to 4 points.
    // https://github.com/react/react-native/issues/52642
    word: {
      flex: 1,
      fontFamily: fontFamilies.semiBold,
      fontSize: typography.headline.fontSize,
      color: colors.text,
    },
    largeWord: {
      fontSize: typography.subtitle.fontSize,
      letterSpacing: typography.subtitle.letterSpacing,
    },
    placeholder: {
      width: '55%',
      height: 12,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
  });
