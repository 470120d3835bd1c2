import { StyleSheet } from 'react-native';

import { fontFamilies, radii, sizes, spacing, type Theme } from '@/theme';

/** The panel is a single row of fixed height. */
export const MAX_FONT_SCALE = 1.3;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    bottomAligned: { alignItems: 'flex-end' },
    field: {
      height: sizes.touchTarget,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    notice: { flex: 1 },
    timer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    recordingDot: {
      width: 10,
      height: 10,
      borderRadius: radii.pill,
      backgroundColor: colors.danger,
    },
    time: { fontFamily: fontFamilies.medium, fontVariant: ['tabular-nums'] },
    draftTime: { paddingHorizontal: spacing.md },
    cancelTrack: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
    cancelLabel: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      backgroundColor: colors.background,
    },
    cancelTarget: {
      position: 'absolute',
      height: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
    },
  });
