import { StyleSheet } from 'react-native';

import { gutters, radii, sizes, spacing, typography, type Theme } from '@/theme';

const MAX_CAPTION_LINE_COUNT = 4;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    content: { flex: 1 },
    footer: { gap: spacing.md, padding: gutters.chat, backgroundColor: colors.mediaBackground },
    inert: { opacity: 0.5, pointerEvents: 'none' },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    captionInput: {
      ...typography.body,
      alignSelf: 'center',
      maxHeight: MAX_CAPTION_LINE_COUNT * typography.body.lineHeight + 2 * spacing.md,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
    },
    preparationBar: {
      minHeight: sizes.control,
      paddingStart: spacing.lg,
      paddingEnd: spacing.sm,
      borderRadius: radii.field,
      backgroundColor: colors.surface,
    },
    preparationText: { flex: 1, fontVariant: ['tabular-nums'] },
  });
