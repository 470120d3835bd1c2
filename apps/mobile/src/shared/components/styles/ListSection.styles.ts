import { StyleSheet } from 'react-native';

import { spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    caption: { paddingHorizontal: spacing.lg },
    // The background shows through the gap between opaque rows as their separator.
    rows: { padding: 0, gap: 1, overflow: 'hidden', backgroundColor: colors.outline },
  });
