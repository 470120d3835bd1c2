import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

const CONTROL_GAP = 6;

export const styles = StyleSheet.create({
  // The widest bubble that fits a 320-point screen.
  container: { width: 252, padding: spacing.sm, paddingTop: 6 },
  controls: { flexDirection: 'row', gap: CONTROL_GAP },
  details: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingStart: sizes.touchTarget + CONTROL_GAP,
    paddingEnd: spacing.xs,
  },
  label: { flex: 1, fontVariant: ['tabular-nums'] },
});
