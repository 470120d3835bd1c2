import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const MARK_ICON_SIZE = 12;
const ICON_GAP = 3;

export const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: ICON_GAP },
  label: { flexShrink: 1 },
  spacer: { flexDirection: 'row', gap: ICON_GAP, opacity: 0, paddingStart: spacing.sm },
});
