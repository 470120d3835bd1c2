import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, spacing, type Theme } from '@/theme';

import { QUOTE_RADIUS } from './QuoteCard.styles';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    quote: { marginTop: 7, marginHorizontal: 7, borderRadius: QUOTE_RADIUS, overflow: 'hidden' },
    tint: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceVariant },
    outgoingTint: { opacity: 0.55, backgroundColor: colors.surface },
    deleted: {
      paddingVertical: 6,
      paddingHorizontal: spacing.sm,
      borderStartWidth: 3,
      borderStartColor: colors.textMuted,
    },
    pressed: { opacity: PRESSED_OPACITY },
  });
