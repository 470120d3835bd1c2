import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, radii, sizes, spacing, type Theme } from '@/theme';

const CHIP_HEIGHT = 28;
export const CHIP_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chips: {
      flexDirection: 'row',
      alignSelf: 'flex-start',
      marginTop: -7,
      marginHorizontal: spacing.sm,
    },
    outgoing: { alignSelf: 'flex-end' },
    chip: {
      minHeight: CHIP_HEIGHT,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderWidth: 2,
      borderColor: colors.background,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: `inset 0 0 0 1px ${colors.outline}`,
    },
    ownChip: {
      backgroundColor: colors.primaryContainer,
      boxShadow: `inset 0 0 0 1px ${colors.accentShadow}`,
    },
    pressed: { opacity: PRESSED_OPACITY },
    emoji: { fontSize: 14, lineHeight: 20, color: colors.text },
  });
