import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { useConversation, useToast } from '@/shared/hooks';

export interface JumpTarget {
  messageId: string;
  /** False when the rows were replaced, which leaves no position to animate from. */
  isAnimated: boolean;
}

export interface JumpRequest {
  /** True from the request until `finishJump`, including while the message is being loaded. */
  isJumping: boolean;
  /** Set once the timeline's window contains the message. */
  target: JumpTarget | null;
  finishJump: () => void;
}

/**
 * Loads the message that Chat's `focusMessageId` parameter names. Clearing the parameter lets the
 * same id be requested again, and keeps it out of the stack that is restored after an unlock.
 */
export function useJumpRequest(): JumpRequest {
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>();
  const focusMessageId = useRoute<RootScreenProps<'Chat'>['route']>().params?.focusMessageId;
  const { timeline } = useConversation();
  const { showErrorToast } = useToast();
  const [target, setTarget] = useState<JumpTarget | null>(null);

  const loadTarget = useEffectEvent((messageId: string) => {
    const getFirstId = () => timeline.state.get().messages[0]?.id;
    const previousFirstId = getFirstId();
    timeline
      .showMessage(messageId)
      .then((isFound) => {
        if (isFound) setTarget({ messageId, isAnimated: getFirstId() === previousFirstId });
        else showErrorToast('That message is no longer on this phone.');
      })
      .catch(() => showErrorToast("That message couldn't be loaded. Try again."))
      .finally(() => navigation.setParams({ focusMessageId: undefined }));
  });

  useEffect(() => {
    if (focusMessageId !== undefined) loadTarget(focusMessageId);
  }, [focusMessageId]);

  return {
    isJumping: focusMessageId !== undefined || target !== null,
    target,
    finishJump: () => setTarget(null),
  };
}
