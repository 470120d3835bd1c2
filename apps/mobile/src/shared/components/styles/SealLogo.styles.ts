import { StyleSheet } from 'react-native';

import { radii } from '@/theme';

export const styles = StyleSheet.create({
  shadow: { position: 'absolute', inset: '8%', borderRadius: radii.pill },
  image: { position: 'absolute' },
});
