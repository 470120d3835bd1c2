import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Message } from '@/services';
import { Sheet } from '@/shared/components';

import { styles } from './styles/MessageSheet.styles';

interface MessageSheetProps {
  label: string;
  /** The sheet is open while this is defined. */
  message: Message | undefined;
  onClose: () => void;
  renderContent: (message: Message) => ReactNode;
}

export function MessageSheet({ label, message, onClose, renderContent }: MessageSheetProps) {
  // Keeps the content in place while the sheet slides out.
  const [lastMessage, setLastMessage] = useState(message);
  if (message && message !== lastMessage) setLastMessage(message);

  return (
    <Sheet label={label} isVisible={message !== undefined} onDismiss={onClose}>
      <View style={!message && styles.closing}>{lastMessage && renderContent(lastMessage)}</View>
    </Sheet>
  );
}
