import { StyleSheet } from 'react-native';

import type { Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    glow: { position: 'absolute', top: 0, left: '-50%' },
    particle: {
      position: 'absolute',
      borderRadius: 4,
      backgroundColor: colors.accentLightest,
      boxShadow: `0 0 8px 1px ${colors.accent}`,
    },
    largeParticle: {
      borderTopLeftRadius: 1,
      borderBottomRightRadius: 1,
      backgroundColor: colors.accentLight,
    },
  });
