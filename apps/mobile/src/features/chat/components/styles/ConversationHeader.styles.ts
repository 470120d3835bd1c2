import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors, colorScheme }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: spacing.sm,
      paddingBottom: spacing.sm,
      paddingStart: spacing.lg,
      paddingEnd: spacing.sm,
      // The dark header has the colour of the incoming bubbles that scroll under it.
      borderBottomWidth: colorScheme === 'dark' ? 1 : 0,
      borderBottomColor: colors.outline,
    },
    titles: { flex: 1, marginStart: spacing.md },
  });
