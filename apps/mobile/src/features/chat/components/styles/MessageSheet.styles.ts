import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Another control slides under the finger as the sheet closes, and must ignore a second tap.
  closing: { pointerEvents: 'box-only' },
});
