import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

export const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
