import { Keyboard } from 'react-native';

import type { Message } from '@/services';

import { useMessageMutations } from '../hooks/useMessageMutations';
import { EmojiBrowser } from './EmojiBrowser';

export function ReactionPicker({ message, onClose }: { message: Message; onClose: () => void }) {
  const { setReaction } = useMessageMutations(message);

  function selectEmoji(emoji: string) {
    Keyboard.dismiss();
    onClose();
    setReaction(emoji);
  }

  return <EmojiBrowser selectedEmoji={message.ownReaction} onSelect={selectEmoji} />;
}
