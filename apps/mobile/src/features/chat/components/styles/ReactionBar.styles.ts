import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

export const REACTION_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.xs;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      height: REACTION_BAR_HEIGHT,
      paddingHorizontal: spacing.xs,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    option: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    current: {
      borderWidth: 1.5,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    pressed: { transform: [{ scale: 1.2 }] },
    emoji: { fontSize: 26, lineHeight: 34, color: colors.text },
  });
