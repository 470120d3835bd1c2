import { StyleSheet } from 'react-native';

import { fontFamilies, PRESSED_OPACITY, radii, spacing, type Theme } from '@/theme';

export const FRAME_PADDING = 3;
export const CIRCLE_SIZE = 52;
const BADGE_RADIUS = 11;
const MIN_PICTURE_HEIGHT = 2 * CIRCLE_SIZE;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      margin: FRAME_PADDING,
      borderRadius: radii.bubble - FRAME_PADDING,
      overflow: 'hidden',
    },
    // An error takes its height from the picture, so that the last row does not grow out of view.
    picture: {
      flexGrow: 1,
      minHeight: MIN_PICTURE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.outline,
    },
    openButton: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    pressed: { opacity: PRESSED_OPACITY },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.mediaScrim,
    },
    // Centres the triangle optically.
    playCircle: { paddingLeft: 3 },
    badge: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      maxWidth: '92%',
      paddingVertical: 3,
      paddingHorizontal: spacing.sm,
      borderRadius: BADGE_RADIUS,
      backgroundColor: colors.mediaScrim,
    },
    topBadge: { top: spacing.sm, start: spacing.sm },
    footerBadge: { bottom: spacing.sm, end: spacing.sm },
    badgeText: { flexShrink: 1, fontFamily: fontFamilies.medium, fontVariant: ['tabular-nums'] },
  });
