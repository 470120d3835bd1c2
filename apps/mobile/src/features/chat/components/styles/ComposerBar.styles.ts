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
    input: {
      ...typography.body,
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: sizes.touchTarget + (MAX_VISIBLE_LINE_COUNT - 1) * typography.body.lineHeight,
      paddingTop: 10,
      paddingBottom: 10,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: sizes.touchTarget / 2,
      backgroundColor: colors.surface,
      color: colors.text,
    },
    invalidInput: { borderColor: colors.danger },
  });
