import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, radii, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    viewport: { flexGrow: 0, flexShrink: 0 },
    tabs: { flexDirection: 'row', paddingHorizontal: spacing.lg },
    tab: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
    pressed: { opacity: PRESSED_OPACITY },
    pill: {
      paddingVertical: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    selectedPill: { backgroundColor: colors.primaryContainer },
  });
