import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

import { TEXT_LINE_HEIGHT } from '../../utils/eraseScene';

const TEXT_LINE_THICKNESS = 7;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    clip: { position: 'absolute', overflow: 'hidden' },
    incomingShape: { borderRadius: radii.bubble, borderBottomLeftRadius: radii.bubbleTail },
    outgoingShape: { borderRadius: radii.bubble, borderBottomRightRadius: radii.bubbleTail },
    fill: {
      flex: 1,
      // Without the margin, the anti-aliased clip leaves an outline around the mask.
      margin: 1,
      justifyContent: 'center',
      gap: TEXT_LINE_HEIGHT - TEXT_LINE_THICKNESS,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.outline,
    },
    outgoingFill: { backgroundColor: colors.primaryContainer },
    textLine: {
      height: TEXT_LINE_THICKNESS,
      borderRadius: radii.pill,
      opacity: 0.22,
      backgroundColor: colors.text,
    },
    lastTextLine: { width: '58%' },
    mask: { position: 'absolute', top: 0, left: 0 },
  });
