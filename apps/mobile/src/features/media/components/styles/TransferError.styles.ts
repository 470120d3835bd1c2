import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

import { FRAME_PADDING } from './VisualMediaContent.styles';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // The footer wraps below the text when both do not fit a line.
    container: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: spacing.sm,
      paddingVertical: spacing.sm,
      // Aligns the text with the caption.
      paddingHorizontal: spacing.md - FRAME_PADDING,
      backgroundColor: colors.dangerContainer,
    },
    text: { flexGrow: 1, flexShrink: 1 },
  });
