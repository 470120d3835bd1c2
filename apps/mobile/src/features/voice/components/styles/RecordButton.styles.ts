import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      width: sizes.touchTarget,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    halo: { position: 'absolute', backgroundColor: colors.accent, opacity: 0.25 },
    hintContainer: {
      position: 'absolute',
      end: 0,
      bottom: sizes.touchTarget + spacing.lg,
      width: 280,
      alignItems: 'flex-end',
      pointerEvents: 'none',
    },
    hint: {
      paddingVertical: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.bubble,
      borderBottomEndRadius: radii.bubbleTail,
      overflow: 'hidden',
      backgroundColor: colors.text,
    },
  });
