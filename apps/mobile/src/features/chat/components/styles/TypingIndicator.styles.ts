import { StyleSheet } from 'react-native';

import { gutters, radii, spacing, type Theme } from '@/theme';

const DOT_SIZE = 7;

export const buildStyles = ({ colors, colorScheme }: Theme) =>
  StyleSheet.create({
    // As high as a one-line message, so the list does not move when that message replaces it.
    bubble: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      gap: spacing.xs,
      height: 38,
      marginStart: gutters.chat,
      marginBottom: 10,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.bubble,
      borderBottomStartRadius: radii.bubbleTail,
      backgroundColor: colors.surface,
      boxShadow: colorScheme === 'light' ? `0 1px 1px ${colors.outline}` : undefined,
    },
    dot: {
      width: DOT_SIZE,
      height: DOT_SIZE,
      borderRadius: radii.pill,
      backgroundColor: colors.textMuted,
    },
  });
