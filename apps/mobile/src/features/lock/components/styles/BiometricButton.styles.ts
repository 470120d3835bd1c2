import { StyleSheet } from 'react-native';

import { radii, sizes, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      width: sizes.control,
      height: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    pressed: { backgroundColor: colors.primaryContainer },
  });
