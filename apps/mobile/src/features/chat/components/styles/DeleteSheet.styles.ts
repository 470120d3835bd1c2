import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  // A delete button slides under the finger after Cancel, and must ignore a second tap.
  closing: { pointerEvents: 'box-only' },
  options: { gap: spacing.sm },
  explanation: { marginBottom: spacing.lg },
});
