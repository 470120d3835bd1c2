import { StyleSheet } from 'react-native';

import { gutters, radii, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    content: { paddingTop: spacing.xl + spacing.xs, paddingHorizontal: gutters.form },
    handle: {
      position: 'absolute',
      top: spacing.sm,
      alignSelf: 'center',
      width: 36,
      height: 4,
      borderRadius: radii.pill,
      opacity: 0.4,
      backgroundColor: colors.textMuted,
    },
  });
