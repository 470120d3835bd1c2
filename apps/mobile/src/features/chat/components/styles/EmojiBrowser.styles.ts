import { StyleSheet } from 'react-native';

import { fontFamilies, gutters, radii, sizes, spacing, typography, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    // Cancels the sheet's gutters, so that the tabs scroll from edge to edge.
    container: { gap: spacing.xs, marginHorizontal: -gutters.form },
    header: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      color: colors.text,
      fontFamily: fontFamilies.regular,
      fontSize: typography.body.fontSize,
    },
    skinTones: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      marginTop: spacing.xs,
      marginHorizontal: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
  });
