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
  });
