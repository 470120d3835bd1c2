import { StyleSheet } from 'react-native';

import { fontFamilies, radii, sizes, spacing, typography, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: 6 },
    frame: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingStart: spacing.lg,
      paddingEnd: spacing.md,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 4px ${colors.focusRing}` },
    invalid: { borderColor: colors.danger },
    // No `lineHeight`: on iOS it moves the text of a single-line input off centre.
    input: {
      flex: 1,
      minWidth: 0,
      alignSelf: 'stretch',
      paddingHorizontal: 0,
      fontFamily: fontFamilies.regular,
      fontSize: typography.headline.fontSize,
      color: colors.text,
    },
    trailing: { marginHorizontal: -spacing.sm },
  });
