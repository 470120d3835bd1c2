import { StyleSheet } from 'react-native';

import { fontFamilies, radii, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      alignSelf: 'center',
      marginVertical: spacing.md,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
    label: { fontFamily: fontFamilies.medium },
  });
