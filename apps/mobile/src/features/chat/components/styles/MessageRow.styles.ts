import { StyleSheet } from 'react-native';

import { gutters } from '@/theme';

export const styles = StyleSheet.create({
  // The gap is below the bubble, so loading an older page changes the height of no existing row.
  row: { paddingHorizontal: gutters.chat, paddingBottom: 3 },
  lastInGroup: { paddingBottom: 10 },
  incoming: { alignItems: 'flex-start' },
  outgoing: { alignItems: 'flex-end' },
});
