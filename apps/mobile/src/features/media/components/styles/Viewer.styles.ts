import { StyleSheet } from 'react-native';

import { sizes, spacing, typography, type Theme } from '@/theme';

const MAX_CAPTION_HEIGHT = 6 * typography.body.lineHeight;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    gallery: { flex: 1 },
    bar: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.mediaScrim },
    inert: { pointerEvents: 'none' },
    topBar: { top: 0 },
    bottomBar: { bottom: 0, paddingTop: spacing.sm },
    caption: {
      maxHeight: MAX_CAPTION_HEIGHT,
      marginVertical: spacing.md,
      paddingHorizontal: spacing.xl,
    },
    spinner: { height: sizes.touchTarget },
  });
