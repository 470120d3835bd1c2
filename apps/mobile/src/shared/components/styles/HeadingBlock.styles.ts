import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  compactContainer: { gap: spacing.xs },
});
