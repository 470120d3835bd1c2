import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  titles: { flex: 1, alignItems: 'center' },
  trailing: { width: sizes.touchTarget },
});
