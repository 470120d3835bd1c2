import { StyleSheet } from 'react-native';

import { gutters, sizes, spacing, typography, type Theme } from '@/theme';

const MAX_VISIBLE_LINE_COUNT = 5;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      gap: spacing.sm,
      paddingTop: spacing.sm,
      paddingHorizontal: gutters.chat,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.outline,
      backgroundColor: colors.background,
    },
    controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    field: {
      flex: 1,
      // Scrolled text is clipped inside this padding, clear of the border.
      paddingVertical: 6,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: sizes.touchTarget / 2,
      backgroundColor: colors.surface,
    },
    invalidField: { borderColor: colors.danger },
    input: {
      ...typography.body,
      minHeight: typography.body.lineHeight + 2 * spacing.xs,
      maxHeight: MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight + 2 * spacing.xs,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.lg,
      color: colors.text,
    },
  });
