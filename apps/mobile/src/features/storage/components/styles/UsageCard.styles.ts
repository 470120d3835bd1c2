import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

export const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { flexBasis: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  legendItem: { flexGrow: 1 },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});
