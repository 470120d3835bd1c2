import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, overflow: 'hidden' },
    bar: { borderRadius: radii.pill, backgroundColor: colors.outline },
  });
