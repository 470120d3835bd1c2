import { StyleSheet } from 'react-native';

export const STATUS_ICON_SIZE = 16;

export const styles = StyleSheet.create({
  container: { aspectRatio: 1 },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
