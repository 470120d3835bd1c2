import { StyleSheet } from 'react-native';

import { gutters, spacing } from '@/theme';

export const styles = StyleSheet.create({
  jumpButton: { position: 'absolute', end: gutters.chat, bottom: spacing.md },
});
