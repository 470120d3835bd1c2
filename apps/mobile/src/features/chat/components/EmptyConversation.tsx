import { ScrollView } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { AppText, Halo, SealLogo } from '@/shared/components';

import { styles } from './styles/EmptyConversation.styles';

export function EmptyConversation() {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <ScrollView contentContainerStyle={styles.content} keyboardDismissMode="on-drag">
        {!isKeyboardVisible && (
          <Halo size={180}>
            <SealLogo size={88} />
          </Halo>
        )}
        <AppText role="heading" variant="subtitle" align="center" style={styles.title}>
          {"It's just you two here"}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.description}>
          Say the first thing. Only these two phones can ever open it.
        </AppText>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
