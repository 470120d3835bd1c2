import { StyleSheet } from 'react-native';

import { gutters, PRESSED_OPACITY, radii, spacing, type Theme } from '@/theme';

import { COLUMN_COUNT } from '../../utils/storageItems';

const TILE_PADDING = 2;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: { gap: spacing.lg, paddingVertical: spacing.sm, paddingHorizontal: gutters.settings },
    skeletonCard: { gap: spacing.xl, paddingHorizontal: spacing.lg },
    emptyGallery: { alignItems: 'center', padding: spacing.xxl },
    emptyTitle: { marginTop: spacing.md },
    month: {
      paddingTop: spacing.lg,
      paddingBottom: spacing.sm,
      paddingHorizontal: gutters.settings,
    },
    row: { flexDirection: 'row', paddingHorizontal: gutters.settings - TILE_PADDING },
    tile: { width: `${100 / COLUMN_COUNT}%`, padding: TILE_PADDING },
    picture: {
      aspectRatio: 1,
      borderRadius: 10,
      overflow: 'hidden',
      backgroundColor: colors.outline,
    },
    selectedPicture: { transform: [{ scale: 0.88 }] },
    pressed: { opacity: PRESSED_OPACITY },
    duration: {
      position: 'absolute',
      bottom: 6,
      start: 6,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: 2,
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.mediaScrim,
    },
  });
