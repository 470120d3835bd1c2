import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  ring: { position: 'absolute' },
});
