import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, spacing } from '@/theme';

export const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm },
  option: { paddingVertical: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
});
