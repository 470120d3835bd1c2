import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';

/** Returns a function that goes back to the conversation and scrolls it to a message. */
export function useJumpToMessage() {
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>();

  return (focusMessageId: string) => {
    Keyboard.dismiss();
    navigation.popTo('Chat', { focusMessageId });
  };
}
