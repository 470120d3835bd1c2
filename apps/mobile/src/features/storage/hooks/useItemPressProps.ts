import { useNavigation } from '@react-navigation/native';

import { useJumpToMessage } from '@/features/history';
import type { RootScreenProps } from '@/navigation/routes';
import type { MediaMessage } from '@/services';

import type { ItemSelection } from './useItemSelection';

/** An item is a checkbox in selection mode, and otherwise a button that opens `message`. */
export function useItemPressProps(message: MediaMessage, selection: ItemSelection) {
  const navigation = useNavigation<RootScreenProps<'MediaStorage'>['navigation']>();
  const jumpToMessage = useJumpToMessage();
  const toggleItem = () => selection.toggleItem(message);

  function openItem() {
    const messageId = message.id;
    if (message.kind === 'voice') {
      jumpToMessage(messageId);
    } else {
      navigation.navigate('MediaViewer', { messageId, shouldAutoplay: true, canShowInChat: true });
    }
  }

  return {
    role: selection.isActive ? 'checkbox' : 'button',
    'aria-checked': selection.isActive ? selection.isSelected(message) : undefined,
    onPress: selection.isActive ? toggleItem : openItem,
    onLongPress: toggleItem,
  } as const;
}
