import { ScrollView } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, Halo, SealLogo } from '@/shared/components';

import { styles } from './styles/EmptyConversation.styles';

export function EmptyConversation() {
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
          {"It's just you two here"}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.description}>
          Say the first thing. Only these two phones can ever open it.
        </AppText>
      </ScrollView>
    </Animated.View>
  );
}
