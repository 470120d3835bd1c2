import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

const CONTROL_GAP = 6;

export const styles = StyleSheet.create({
  // The widest bubble that fits a 320-point screen.
  container: { width: 252, paddingBottom: spacing.sm },
  controls: {
    flexDirection: 'row',
    gap: CONTROL_GAP,
    paddingTop: 6,
    paddingHorizontal: spacing.sm,
  },
  details: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingStart: spacing.sm + sizes.touchTarget + CONTROL_GAP,
    paddingEnd: spacing.md,
  },
  label: { flex: 1, fontVariant: ['tabular-nums'] },
});
