import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme';

export const WAVEFORM_HEIGHT = 28;
const BAR_WIDTH = 3;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    waveform: {
      height: WAVEFORM_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      overflow: 'hidden',
      pointerEvents: 'none',
    },
    bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
    highlighted: { backgroundColor: colors.primary },
    muted: { backgroundColor: colors.textMuted, opacity: 0.55 },
  });
