import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { AppText } from './AppText';
import { styles } from './styles/CenteredMessage.styles';

interface CenteredMessageProps extends Pick<
  ScrollViewProps,
  'alwaysBounceVertical' | 'keyboardDismissMode'
> {
  illustration: ReactNode;
  title: string;
  description: string;
  action?: ReactNode;
}

/** Fills its parent, and scrolls when large text overflows it. */
export function CenteredMessage({
  illustration,
  title,
  description,
  action,
  ...scrollViewProps
}: CenteredMessageProps) {
  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration}
      <AppText role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.description}>
        {description}
      </AppText>
      {action ? <View style={styles.action}>{action}</View> : null}
    </ScrollView>
  );
}
