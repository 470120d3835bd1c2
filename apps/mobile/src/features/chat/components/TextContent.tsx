import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

import { AppText } from '@/shared/components';
import { hasRightToLeftText } from '@/shared/utils';

import { splitByDirection } from '../utils/textDirection';
import { LinkedText } from './LinkedText';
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
  const layoutDirection = I18nManager.getConstants().isRTL ? 'rtl' : 'ltr';
  // Right-to-left text can move the spacer away from the footer, which then needs its own line.
  const isFooterInline = layoutDirection === 'ltr' && !hasRightToLeftText(text);

  return (
    <View style={styles.container}>
      {splitByDirection(text).map((block, index) => (
        <AppText
          key={index}
          // React Native swaps 'left' and 'right' in a right-to-left layout.
          align={block.direction === layoutDirection ? 'left' : 'right'}
          textBreakStrategy="simple"
          style={{ writingDirection: block.direction }}
        >
          <LinkedText text={block.text} />
          {isFooterInline && footerSpacer}
        </AppText>
      ))}
      <View style={isFooterInline && styles.inlineFooter}>{footer}</View>
    </View>
  );
}
