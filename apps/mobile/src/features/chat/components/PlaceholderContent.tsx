import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText, InlineIcon, type IconName } from '@/shared/components';

import { styles } from './styles/MessageContent.styles';

interface PlaceholderContentProps {
  icon: IconName;
  text: string;
  footer: ReactNode;
  footerSpacer: ReactNode;
}

/** Explains a message whose content cannot be shown. */
export function PlaceholderContent({ icon, text, footer, footerSpacer }: PlaceholderContentProps) {
  return (
    <View style={styles.container}>
      <View style={styles.notice}>
        <InlineIcon name={icon} size={18} color="textMuted" />
        <AppText
          variant="secondary"
          color="textMuted"
          textBreakStrategy="simple"
          style={styles.noticeText}
        >
          <Text>{text}</Text>
          {footerSpacer}
        </AppText>
      </View>
      <View style={styles.inlineFooter}>{footer}</View>
    </View>
  );
}
