import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  features: { gap: spacing.xl },
  compactFeatures: { gap: spacing.md },
});
