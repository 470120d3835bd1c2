import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'] },
});
