import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { HeadingBlock } from './HeadingBlock';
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
      <HeadingBlock size="small" title={title} description={description} style={styles.heading} />
      {action ? <View style={styles.action}>{action}</View> : null}
    </ScrollView>
  );
}
