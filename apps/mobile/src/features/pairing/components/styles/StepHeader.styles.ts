import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    steps: { flexDirection: 'row', alignSelf: 'flex-start', gap: 6, marginBottom: spacing.lg },
    step: { width: 32, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
    activeStep: { backgroundColor: colors.accent },
  });
