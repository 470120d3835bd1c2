import { StyleSheet } from 'react-native';

import { gutters, radii, spacing, type Theme } from '@/theme';

const MARK_SIZE = 24;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      // At a large text size the button moves below the summary.
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: spacing.md,
      alignItems: 'center',
      paddingTop: spacing.md,
      paddingHorizontal: gutters.settings,
      borderTopWidth: 1,
      borderTopColor: colors.outline,
      backgroundColor: colors.surface,
    },
    summary: { flexGrow: 1 },
    deleteButton: { minWidth: 128 },
    mark: {
      width: MARK_SIZE,
      height: MARK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 1.5,
      borderColor: colors.textMuted,
    },
    markBesideTile: { marginTop: spacing.md },
    markOverMedia: {
      position: 'absolute',
      top: spacing.sm,
      end: spacing.sm,
      borderColor: colors.onPrimary,
      backgroundColor: colors.mediaScrim,
    },
    selectedMark: { borderColor: colors.onPrimary, backgroundColor: colors.accentDark },
  });
