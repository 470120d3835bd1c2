import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

/** Exceeds the height of every header, including that of Chat. */
const HEADER_OFFSET = 68;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    toast: {
      position: 'absolute',
      boxShadow: `0 6px 24px ${colors.shadow}`,
      pointerEvents: 'none',
    },
    // An error covers the header, because below it may be the field that it refers to.
    danger: {
      left: spacing.md,
      right: spacing.md,
      marginTop: spacing.xs,
      borderRadius: radii.field,
    },
    success: {
      alignSelf: 'center',
      maxWidth: '92%',
      flexDirection: 'row',
      gap: spacing.sm,
      marginTop: HEADER_OFFSET,
      paddingVertical: 10,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.sheet,
      backgroundColor: colors.text,
    },
    successText: { flexShrink: 1 },
  });
