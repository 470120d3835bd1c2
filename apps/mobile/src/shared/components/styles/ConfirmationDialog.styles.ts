import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.scrim,
    },
    dialog: {
      width: '100%',
      maxWidth: 342,
      maxHeight: '90%',
      borderRadius: radii.sheet,
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    heading: { marginBottom: spacing.lg },
  });
