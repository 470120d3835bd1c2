import { StyleSheet } from 'react-native';

import { gutters, radii, spacing, type Theme } from '@/theme';

import { MAX_BUBBLE_WIDTH } from './MessageFrame.styles';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { alignItems: 'flex-start', paddingHorizontal: gutters.chat },
    outgoing: { alignItems: 'flex-end' },
    bubble: { maxWidth: MAX_BUBBLE_WIDTH, justifyContent: 'center' },
    indicator: {
      position: 'absolute',
      left: spacing.sm,
      padding: 7,
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    screenReaderButton: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  });
