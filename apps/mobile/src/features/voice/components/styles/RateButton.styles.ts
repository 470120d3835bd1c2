import { StyleSheet } from 'react-native';

import { fontFamilies, radii, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pill: { minWidth: 38, padding: spacing.xs, alignItems: 'center' },
    // Translucent, so that it suits both bubble colours.
    tint: {
      position: 'absolute',
      inset: 0,
      borderRadius: radii.pill,
      backgroundColor: colors.text,
      opacity: 0.08,
    },
    label: { fontFamily: fontFamilies.semiBold },
  });
