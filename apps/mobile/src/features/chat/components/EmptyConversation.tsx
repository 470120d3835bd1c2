import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CenteredMessage, Halo, SealLogo } from '@/shared/components';

import { styles } from './styles/EmptyConversation.styles';

export function EmptyConversation() {
  // The parent moves by `keyboardOffset`; reversing half of it keeps the content centred.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const centeringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -keyboardOffset.value / 2 }],
  }));

  return (
    <Animated.View style={[styles.container, centeringStyle]}>
      <CenteredMessage
        keyboardDismissMode="on-drag"
        illustration={
          <Halo size={180}>
            <SealLogo size={88} />
          </Halo>
        }
        title="It's just you two here"
        description="Say the first thing. Only these two phones can ever open it."
      />
    </Animated.View>
  );
}
