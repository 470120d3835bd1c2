import { StyleSheet } from 'react-native';

import { gutters, spacing } from '@/theme';

export const GRID_PADDING = spacing.md;

export const styles = StyleSheet.create({
  grid: { flex: 1, paddingHorizontal: GRID_PADDING },
  cell: { alignItems: 'center', paddingVertical: 2 },
  noResults: { gap: spacing.xs, padding: gutters.form },
  illustration: { fontSize: 44, lineHeight: 56 },
});
