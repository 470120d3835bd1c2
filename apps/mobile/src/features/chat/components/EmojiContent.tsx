import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components';

import { styles } from './styles/EmojiContent.styles';

/** Three emoji at this scale still fit one line on the narrowest phone. */
const MAX_FONT_SCALE = 1.3;

interface EmojiContentProps {
  text: string;
  isOutgoing: boolean;
  footer: ReactNode;
}

export function EmojiContent({ text, isOutgoing, footer }: EmojiContentProps) {
  return (
    <View style={isOutgoing ? styles.outgoing : styles.incoming}>
      <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.emoji}>
        {text}
      </AppText>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}
