import { ScrollView } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Halo, SealLogo } from '@/shared/components';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { styles } from './styles/EmptyConversation.styles';

const WRITABLE_TEXTS = {
  title: "It's just you two here",
  description: 'Say the first thing. Only these two phones can ever open it.',
};
const READ_ONLY_TEXTS = {
  title: 'No messages',
  description: 'There is nothing to read on this phone.',
};

export function EmptyConversation() {
  const { title, description } = useIsReadOnly() ? READ_ONLY_TEXTS : WRITABLE_TEXTS;
  // The parent moves by `keyboardOffset`; reversing half of it keeps the content centred.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const centeringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -keyboardOffset.value / 2 }],
  }));

  return (
    <Animated.View style={[styles.container, centeringStyle]}>
      <ScrollView contentContainerStyle={styles.content} keyboardDismissMode="on-drag">
        <Halo size={180}>
          <SealLogo size={88} />
        </Halo>
        <AppText role="heading" variant="subtitle" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.description}>
          {description}
        </AppText>
      </ScrollView>
    </Animated.View>
  );
}
