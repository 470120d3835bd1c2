import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      padding: 20,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    pressed: { backgroundColor: colors.surfaceVariant },
  });
