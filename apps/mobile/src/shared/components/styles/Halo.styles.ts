import { StyleSheet } from 'react-native';

import { radii, type Theme } from '@/theme';

export const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    circle: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.halo },
  });
