import { StyleSheet } from 'react-native';

import { radii } from '@/theme';

export const styles = StyleSheet.create({
  image: { transformOrigin: '50% 90%' },
  particle: { position: 'absolute', borderRadius: radii.pill },
});
