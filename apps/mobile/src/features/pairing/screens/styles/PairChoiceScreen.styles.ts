import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

export const styles = StyleSheet.create({
  // Aligns the title with those of the next screens, which have a top bar.
  topBarSpacer: { height: sizes.touchTarget },
  compactSpacer: { height: spacing.md },
  illustration: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  choices: { gap: spacing.md },
  compactCard: { padding: spacing.md },
});
