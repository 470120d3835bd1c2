import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { width: sizes.touchTarget },
  wideSide: { width: 78 },
  action: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingEnd: spacing.md,
  },
  pressed: { opacity: PRESSED_OPACITY },
  title: { flex: 1 },
});
