import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, radii, sizes } from '@/theme';

export const CIRCLE_SIZE = 38;

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

export const styles = StyleSheet.create({
  touchTarget: { ...centered, minWidth: sizes.touchTarget, height: sizes.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
  circle: { ...centered, width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: radii.pill },
  // A triangle looks centred when it is offset towards its point.
  playIconOffset: { paddingLeft: 2 },
});
