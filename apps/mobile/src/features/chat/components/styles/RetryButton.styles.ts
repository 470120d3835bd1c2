import { StyleSheet } from 'react-native';

import { gutters, PRESSED_OPACITY, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    marginHorizontal: gutters.chat,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    // Keeps the label nearer to its own bubble than to the next one.
    paddingBottom: spacing.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
