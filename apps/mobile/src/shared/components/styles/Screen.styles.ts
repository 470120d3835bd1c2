import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, backgroundColor: colors.background },
    header: { borderBottomWidth: 1, borderColor: colors.background },
    headerDivider: { borderColor: colors.outline },
    content: { flexGrow: 1, paddingTop: spacing.sm },
    centered: { justifyContent: 'center' },
    footer: {
      gap: spacing.xs,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
      backgroundColor: colors.background,
    },
    // A shadow takes no space, so it cannot cause the overflow that it indicates.
    footerDivider: { boxShadow: `0 -1px 0 ${colors.outline}` },
  });
