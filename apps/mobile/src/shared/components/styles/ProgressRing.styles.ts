import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock; the rotation moves its start to the top.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
