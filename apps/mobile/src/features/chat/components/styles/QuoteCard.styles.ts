import { StyleSheet } from 'react-native';

import { fontFamilies, sizes, spacing, type Theme } from '@/theme';

export const QUOTE_RADIUS = 11;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      minHeight: sizes.touchTarget,
      borderStartWidth: 3,
      borderStartColor: colors.primary,
    },
    text: { flexShrink: 1, paddingVertical: 5, paddingHorizontal: spacing.sm },
    title: { fontFamily: fontFamilies.semiBold },
    thumbnail: { width: 46, overflow: 'hidden', backgroundColor: colors.outline },
  });
