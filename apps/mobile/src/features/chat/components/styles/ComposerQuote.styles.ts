import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

import { QUOTE_RADIUS } from './QuoteCard.styles';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    card: {
      flex: 1,
      borderRadius: QUOTE_RADIUS,
      overflow: 'hidden',
      backgroundColor: colors.surfaceVariant,
    },
  });
