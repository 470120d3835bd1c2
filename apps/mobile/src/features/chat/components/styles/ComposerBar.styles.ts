import { StyleSheet } from 'react-native';

import { gutters, sizes, spacing, typography, type Theme } from '@/theme';

export const MAX_FONT_SCALE = 2;
const FIELD_BORDER_WIDTH = 1;

/** A short window shows fewer lines, so that a quote or an error still fits above the keyboard. */
export function getMaxInputHeight(fontScale: number, isShortWindow: boolean): number {
  const lineCount = isShortWindow ? 3 : 5;
  const lineHeight = typography.body.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return lineCount * lineHeight;
}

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
    error: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
    controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    // The button's touch target is wider than its icon.
    controlsWithAttachButton: { marginStart: -spacing.xs },
    textControls: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
    hidden: { display: 'none' },
    transparent: { position: 'absolute', width: '100%', opacity: 0, pointerEvents: 'none' },
    field: {
      flex: 1,
      flexDirection: 'row',
      borderWidth: FIELD_BORDER_WIDTH,
      borderColor: colors.outline,
      borderRadius: sizes.touchTarget / 2,
      backgroundColor: colors.surface,
    },
    invalidField: { borderColor: colors.danger },
    input: {
      ...typography.body,
      flex: 1,
      // Padding would scroll with the text and expose part of another line next to the border.
      marginVertical: 10,
      minHeight: typography.body.lineHeight,
      paddingTop: 0,
      paddingBottom: 0,
      paddingStart: spacing.lg,
      color: colors.text,
    },
    fieldAccessory: {
      minWidth: spacing.md,
      alignSelf: 'flex-end',
      marginVertical: -FIELD_BORDER_WIDTH,
      marginEnd: spacing.xs,
    },
  });
