import { useNavigation } from '@react-navigation/native';

import type { RootScreenProps } from '@/navigation/routes';

/** Returns the function with which a part of Chat scrolls the history to a message. */
export function useMessageJump(): (messageId: string) => void {
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>();
  return (messageId) => navigation.setParams({ focusMessageId: messageId });
}
