import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, sizes, spacing, type Theme } from '@/theme';

const TILE_RADIUS = 12;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', gap: spacing.sm },
    list: { flexGrow: 0 },
    listContent: { gap: spacing.sm },
    tile: {
      width: sizes.control,
      height: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: TILE_RADIUS,
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    duration: {
      position: 'absolute',
      bottom: 0,
      width: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      paddingBottom: 2,
      backgroundColor: colors.mediaScrim,
    },
    selectionBorder: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderRadius: TILE_RADIUS,
      borderColor: colors.onPrimary,
    },
    pressed: { opacity: PRESSED_OPACITY },
  });
