import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // The gap is below the bubble, so loading an older page changes the height of no existing row.
  row: { paddingBottom: 3 },
  lastInGroup: { paddingBottom: 10 },
});
