import { useEffect, useRef, type RefObject } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The height of the list that the open keyboard covers. It is 0 while the keyboard animates, so
 * that the scroll events of the animation do not count as the reader leaving the end of the list.
 */
export function useKeyboardOverlapRef(): RefObject<number> {
  const bottomInset = useSafeAreaInsets().bottom;
  const overlapRef = useRef(0);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardDidShow', ({ height }) => {
        overlapRef.current = Math.max(0, height - bottomInset);
      }),
      KeyboardEvents.addListener('keyboardWillHide', () => {
        overlapRef.current = 0;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [bottomInset]);

  return overlapRef;
}
