import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { STATUS_ICON_SIZE } from './StatusIndicator.styles';

const STATUS_GAP = 3;

export const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: STATUS_GAP },
  spacer: { opacity: 0, paddingStart: spacing.sm },
  spacerWithStatus: { paddingEnd: STATUS_GAP + STATUS_ICON_SIZE },
});
