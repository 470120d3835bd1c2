import { StyleSheet } from 'react-native';

import { fontFamilies, gutters, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: 36,
      paddingVertical: spacing.sm,
      paddingHorizontal: gutters.chat,
      backgroundColor: colors.warningContainer,
    },
    message: { flexShrink: 1, fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  });
