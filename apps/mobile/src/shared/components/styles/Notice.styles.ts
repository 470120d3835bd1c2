import { StyleSheet } from 'react-native';

import { radii } from '@/theme';

export const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: radii.field },
  text: { flex: 1 },
});
