import { forwardRef, type ComponentRef } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { KeyboardChatScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The open keyboard covers the bottom inset, so both views move by its height minus that inset.

export function KeyboardAnchoredView(props: ViewProps) {
  const insets = useSafeAreaInsets();
  return <KeyboardStickyView {...props} offset={{ opened: insets.bottom }} />;
}

/** Uses forwardRef because FlashList calls a plain function instead of mounting it. */
export const MessageScrollView = forwardRef<
  ComponentRef<typeof KeyboardChatScrollView>,
  ScrollViewProps
>(function MessageScrollView(props, ref) {
  const insets = useSafeAreaInsets();
  return <KeyboardChatScrollView {...props} ref={ref} offset={insets.bottom} />;
});
