import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  rings: { position: 'absolute' },
});
