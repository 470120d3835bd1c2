import { StyleSheet } from 'react-native';

import { radii, sizes, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    highlighted: {
      borderWidth: 1.5,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    pressed: { transform: [{ scale: 1.2 }] },
    emoji: { fontSize: 26, lineHeight: 34, color: colors.text },
  });
