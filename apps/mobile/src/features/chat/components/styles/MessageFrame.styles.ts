import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const MAX_BUBBLE_WIDTH = '86%';

export const buildStyles = ({ colors, colorScheme }: Theme) =>
  StyleSheet.create({
    frame: { borderRadius: radii.bubble },
    incoming: {
      backgroundColor: colors.surface,
      boxShadow: colorScheme === 'light' ? `0 1px 1px ${colors.outline}` : undefined,
    },
    outgoing: { backgroundColor: colors.primaryContainer },
    incomingTail: { borderBottomStartRadius: radii.bubbleTail },
    outgoingTail: { borderBottomEndRadius: radii.bubbleTail },
  });
