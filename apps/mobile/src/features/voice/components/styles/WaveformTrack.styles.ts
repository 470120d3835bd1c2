import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

export const styles = StyleSheet.create({
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
});
