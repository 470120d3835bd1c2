import { useEffect, useState } from 'react';

import type { MediaMessage } from '@/services';
import { useConversation } from '@/shared/hooks';

import { hasCompleteFile } from '../utils/transferStatus';

/** The complete photos and videos, oldest first. Null while loading, empty after a failed read. */
export function useVisualMedia(): MediaMessage[] | null {
  const { mediaReader } = useConversation();
  const [messages, setMessages] = useState<MediaMessage[] | null>(null);

  useEffect(() => {
    mediaReader.listVisualMedia().then(
      (allMessages) => setMessages(allMessages.filter(hasCompleteFile)),
      () => setMessages([]),
    );
  }, [mediaReader]);

  return messages;
}
