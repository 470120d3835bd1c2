import { useStore } from '@nanostores/react';
import { useCallback, useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { useConversation } from '@/shared/hooks';

import { useInteractionState } from '../hooks/useInteractionState';
import { DeleteOptions } from './DeleteOptions';
import { MessageMenu } from './MessageMenu';
import { MessageSheet } from './MessageSheet';
import { ReactionPicker } from './ReactionPicker';

/** Reads the message from the timeline, so an open overlay follows an edit, deletion or expiry. */
export function MessageOverlays({ blurTargetRef }: { blurTargetRef: RefObject<View | null> }) {
  const { overlay } = useInteractionState();
  const openOverlay = useStore(overlay);
  const { messages } = useStore(useConversation().timeline.state);
  const message = messages.find(({ id }) => id === openOverlay?.messageId);
  const closeOverlay = useCallback(() => overlay.set(null), [overlay]);

  useEffect(() => {
    if (openOverlay && !message) closeOverlay();
  }, [openOverlay, message, closeOverlay]);

  return (
    <>
      {message && openOverlay?.type === 'menu' && (
        <MessageMenu
          message={message}
          bubbleTop={openOverlay.bubbleTop}
          blurTargetRef={blurTargetRef}
          onOpenPicker={() => overlay.set({ type: 'emojiPicker', messageId: message.id })}
          onClose={closeOverlay}
        />
      )}
      <MessageSheet
        label="Choose a reaction"
        message={openOverlay?.type === 'emojiPicker' ? message : undefined}
        onClose={closeOverlay}
        renderContent={(target) => <ReactionPicker message={target} onClose={closeOverlay} />}
      />
      <MessageSheet
        label="Delete message"
        message={openOverlay?.type === 'deleteSheet' ? message : undefined}
        onClose={closeOverlay}
        renderContent={(target) => <DeleteOptions message={target} onClose={closeOverlay} />}
      />
    </>
  );
}
