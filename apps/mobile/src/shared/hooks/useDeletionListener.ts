import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useConversation } from './useConversation';

/** Calls `onDeleted` when the message is deleted or expires, even outside the timeline's window. */
export function useDeletionListener(messageId: string | undefined, onDeleted: () => void): void {
  const { history } = useConversation();
  const notifyDeleted = useEffectEvent(onDeleted);

  useEffect(() => {
    if (messageId === undefined) return;
    let isCurrent = true;
    const unsubscribe = history.changeCount.listen(() => {
      // After a failed read, the next change checks again.
      history.findMessage(messageId).then((message) => {
        if (isCurrent && (!message || message.kind === 'deleted')) notifyDeleted();
      }, noop);
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [history, messageId]);
}
