import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmojiPicker from 'rn-emoji-keyboard';

import type { Message } from '@/services';
import { useStyles } from '@/shared/hooks';

import { useMessageMutations } from '../hooks/useMessageMutations';
import { buildPickerStyles, buildPickerTheme } from './styles/ReactionPicker.styles';

export function ReactionPicker({ message, onClose }: { message: Message; onClose: () => void }) {
  const pickerTheme = useStyles(buildPickerTheme);
  const insets = useSafeAreaInsets();
  const { setReaction } = useMessageMutations(message);

  return (
    <EmojiPicker
      open
      enableSearchBar
      enableCategoryChangeGesture
      // The library uses React Native's SafeAreaView, which is deprecated and ignores Android.
      disableSafeArea
      expandable={false}
      defaultHeight="50%"
      categoryPosition="bottom"
      theme={pickerTheme}
      styles={buildPickerStyles(insets.bottom)}
      onEmojiSelected={({ emoji }) => setReaction(emoji)}
      onClose={onClose}
    />
  );
}
