import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  title: { marginTop: spacing.xl, marginBottom: spacing.sm },
});
