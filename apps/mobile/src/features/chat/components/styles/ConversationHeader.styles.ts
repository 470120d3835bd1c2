import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.sm,
      paddingBottom: spacing.sm,
      paddingStart: spacing.lg,
      paddingEnd: spacing.sm,
    },
    avatar: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryContainer,
    },
    titles: { flex: 1, marginStart: spacing.md },
  });
