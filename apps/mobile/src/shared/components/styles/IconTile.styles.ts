import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 48, height: 48, borderRadius: 16 },
  small: { width: 34, height: 34, borderRadius: 10 },
});
