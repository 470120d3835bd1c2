import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  features: { gap: spacing.lg },
  compactFeatures: { gap: spacing.md, padding: spacing.md },
});
