import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // A row has its whole gap below the bubble. The vertical insets centre the tint on the bubble.
    highlight: {
      position: 'absolute',
      start: 0,
      end: 0,
      top: -3,
      bottom: 0,
      pointerEvents: 'none',
      backgroundColor: colors.focusRing,
    },
    lastInGroup: { bottom: 7 },
  });
