import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    regular: { width: 40, height: 40 },
    large: { width: 72, height: 72, borderWidth: 3, borderColor: colors.accent },
  });
