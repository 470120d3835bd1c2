import { StyleSheet } from 'react-native';

const CELL_GAP = 10;

export const styles = StyleSheet.create({
  container: { gap: CELL_GAP },
  row: { flexDirection: 'row', gap: CELL_GAP },
  cell: { flex: 1 },
});
