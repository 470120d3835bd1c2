import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
