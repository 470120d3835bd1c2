import { StyleSheet } from 'react-native';

import { gutters, radii, sizes, spacing, type Theme } from '@/theme';

const THUMBNAIL_SIZE = 48;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.outline },
    card: {
      marginTop: spacing.sm,
      marginHorizontal: gutters.settings,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    button: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: gutters.settings,
      paddingVertical: spacing.md,
    },
    cardButton: { paddingHorizontal: spacing.md },
    pressed: { backgroundColor: colors.surfaceVariant },
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      borderRadius: radii.field,
      overflow: 'hidden',
      backgroundColor: colors.outline,
    },
    text: { flex: 1, gap: 2 },
    skeletonText: { flex: 1, justifyContent: 'center', gap: 10 },
    textBesideAction: { marginEnd: sizes.touchTarget - spacing.sm },
    // The date wraps below the title on a narrow screen or at a large text size.
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
    action: { position: 'absolute', top: spacing.md, end: spacing.xs },
    ltr: { writingDirection: 'ltr', textAlign: 'left' },
    rtl: { writingDirection: 'rtl', textAlign: 'right' },
    // The font stays the same: a change would break the joins inside an Arabic word.
    match: { color: colors.primary, backgroundColor: colors.primaryContainer },
  });
