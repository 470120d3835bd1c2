import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: 6 },
  fingerprint: { letterSpacing: 4, fontVariant: ['tabular-nums'] },
});
