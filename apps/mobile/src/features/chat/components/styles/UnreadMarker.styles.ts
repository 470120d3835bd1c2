import { StyleSheet } from 'react-native';

import { fontFamilies, gutters, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
      paddingHorizontal: gutters.chat,
    },
    divider: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.primary },
    label: { fontFamily: fontFamilies.semiBold },
  });
