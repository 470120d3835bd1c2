import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import type { DisappearingSetting } from '@/services';
import { AppText, Icon, type IconName } from '@/shared/components';
import { useConversation } from '@/shared/hooks';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { styles } from './styles/ConversationSubtitle.styles';

const SUBTITLES: Record<
  DisappearingSetting | 'typing' | 'readOnly',
  { icon?: IconName; text: string }
> = {
  typing: { text: 'typing…' },
  readOnly: { icon: 'eye', text: 'Read only' },
  off: { icon: 'lock-closed', text: 'Just the two of you' },
  hour: { icon: 'timer-outline', text: 'Disappearing: 1 hour' },
  day: { icon: 'timer-outline', text: 'Disappearing: 1 day' },
  week: { icon: 'timer-outline', text: 'Disappearing: 1 week' },
};

export function ConversationSubtitle() {
  const { typing, disappearing } = useConversation();
  const isPeerTyping = useStore(typing.isPeerTyping);
  const disappearingSetting = useStore(disappearing.setting);
  const pairedSubtitle = SUBTITLES[isPeerTyping ? 'typing' : disappearingSetting];
  const { icon, text } = useIsReadOnly() ? SUBTITLES.readOnly : pairedSubtitle;

  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={12} color="onPrimary" />}
      <AppText
        variant="secondary"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}
