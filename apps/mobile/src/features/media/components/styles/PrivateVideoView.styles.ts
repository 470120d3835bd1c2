import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
