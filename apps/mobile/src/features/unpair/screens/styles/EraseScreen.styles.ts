import { StyleSheet } from 'react-native';

import { gutters, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    summary: {
      flexGrow: 1,
      zIndex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: gutters.form,
    },
  });
