import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xs,
    paddingEnd: spacing.lg,
  },
  time: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: sizes.touchTarget, marginHorizontal: spacing.md },
});
