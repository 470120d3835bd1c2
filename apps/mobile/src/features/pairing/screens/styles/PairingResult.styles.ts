import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  summary: { gap: spacing.xl, marginTop: spacing.xl },
});
