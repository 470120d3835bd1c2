import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  header: { marginBottom: spacing.xl },
  compactHeader: { marginBottom: spacing.md },
});
