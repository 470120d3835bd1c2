import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

import { FRAME_PADDING } from './VisualMediaContent.styles';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      paddingVertical: spacing.sm,
      // Aligns the text with the caption.
      paddingHorizontal: spacing.md - FRAME_PADDING,
      backgroundColor: colors.dangerContainer,
    },
  });
