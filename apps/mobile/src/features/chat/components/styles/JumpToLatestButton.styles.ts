import { StyleSheet } from 'react-native';

import { fontFamilies, gutters, radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { position: 'absolute', end: gutters.chat, bottom: spacing.md },
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    pressed: { backgroundColor: colors.outline },
    badge: {
      position: 'absolute',
      top: -12,
      minWidth: 20,
      alignItems: 'center',
      paddingVertical: 2,
      paddingHorizontal: 5,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    count: { fontFamily: fontFamilies.semiBold },
  });
