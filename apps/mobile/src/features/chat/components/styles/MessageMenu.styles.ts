import { StyleSheet } from 'react-native';

import { gutters, radii, spacing, type Theme } from '@/theme';

import { MAX_BUBBLE_WIDTH } from './MessageFrame.styles';
import { REACTION_BAR_HEIGHT } from './ReactionBar.styles';

const PANEL_GAP = 10;
export const REACTION_BAR_OFFSET = REACTION_BAR_HEIGHT + PANEL_GAP;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    bounds: {
      position: 'absolute',
      start: gutters.chat,
      end: gutters.chat,
      pointerEvents: 'box-none',
    },
    // To keep the content inside the bounds, the spacer shrinks first and then the bubble scrolls.
    spacer: { flexShrink: 1, pointerEvents: 'none' },
    content: {
      maxHeight: '100%',
      alignItems: 'flex-start',
      gap: PANEL_GAP,
      pointerEvents: 'box-none',
    },
    outgoing: { alignItems: 'flex-end' },
    bubbleViewport: { flexGrow: 0, maxWidth: MAX_BUBBLE_WIDTH, borderRadius: radii.bubble },
    bubble: { pointerEvents: 'box-only' },
    // Without a frame, the footer would be unreadable on the scrim.
    emojiBubble: { padding: spacing.md, backgroundColor: colors.surface },
  });
