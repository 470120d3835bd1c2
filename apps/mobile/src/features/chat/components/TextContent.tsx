import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/shared/components';

import { hasRightToLeftText } from '../utils/textDirection';
import { styles } from './styles/MessageContent.styles';

interface TextContentProps {
  text: string;
  footer: ReactNode;
  footerSpacer: ReactNode;
}

/**
 * `footerSpacer` follows the text inline and `footer` is drawn over it, so the footer shares the
 * last line when it fits and wraps when it does not, in a single layout pass.
 */
export function TextContent({ text, footer, footerSpacer }: TextContentProps) {
  // A right-to-left line ends on the side opposite the footer, which then needs its own line.
  const isFooterInline = !hasRightToLeftText(text);

  return (
    <View style={styles.container}>
      <AppText textBreakStrategy="simple">
        <Text>{text}</Text>
        {isFooterInline && footerSpacer}
      </AppText>
      <View style={isFooterInline && styles.inlineFooter}>{footer}</View>
    </View>
  );
}
