import { StyleSheet } from 'react-native';

import { fontFamilies, gutters, PRESSED_OPACITY, sizes, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: gutters.chat,
    },
    connectionBanner: {
      justifyContent: 'center',
      minHeight: 36,
      backgroundColor: colors.warningContainer,
    },
    unpairBanner: { backgroundColor: colors.dangerContainer },
    notificationBanner: { paddingEnd: 0, backgroundColor: colors.secondaryContainer },
    message: {
      flexShrink: 1,
      paddingVertical: spacing.sm,
      fontFamily: fontFamilies.medium,
      fontSize: 13,
      lineHeight: 18,
    },
    trailing: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
    textButton: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
    },
    pressed: { opacity: PRESSED_OPACITY },
  });
