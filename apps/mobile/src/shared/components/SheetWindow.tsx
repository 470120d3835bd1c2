import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface SheetWindowProps {
  label: string;
  /** Called for Android's back button, which then reaches no screen below. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A layer above every screen, outside which a screen reader cannot move. */
export function SheetWindow({ label, onRequestClose, children }: SheetWindowProps) {
  // FullWindowOverlay ignores the order of its native children. If this view were flattened, a
  // backdrop that mounts again, as on a change of theme, would cover the sheet.
  const content = <GestureHandlerRootView collapsable={false}>{children}</GestureHandlerRootView>;

  // iOS refuses to present a Modal while another one, or a system picker, is presented.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
