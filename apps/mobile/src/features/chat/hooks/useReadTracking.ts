import { useStore } from '@nanostores/react';
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { Message } from '@/services';
import { useAppService, useConversation, useDisplayTracking } from '@/shared/hooks';

/** Marks `visibleMessages` (oldest first) as read and starts their disappearing timers. */
export function useReadTracking(visibleMessages: Message[]): void {
  const { timeline } = useConversation();
  const isAppActive = useStore(useAppService().visibility) === 'active';
  const isFocused = useIsFocused();
  const [readSequence, setReadSequence] = useState(0);
  useDisplayTracking(visibleMessages);

  const visibleSequence = visibleMessages.at(-1)?.sequence ?? 0;
  if (isAppActive && isFocused && visibleSequence > readSequence) setReadSequence(visibleSequence);

  useEffect(() => {
    // After a failed write the messages stay unread, and the next call covers them.
    if (readSequence > 0) timeline.markRead(readSequence).catch(noop);
  }, [timeline, readSequence]);
}
