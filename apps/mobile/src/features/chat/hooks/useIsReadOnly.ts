import { useStore } from '@nanostores/react';

import { useConversation } from '@/shared/hooks';

/** True when no peer is left to receive a message. */
export function useIsReadOnly(): boolean {
  const { status } = useStore(useConversation().unpair.state);
  return status === 'endedByPeer' || status === 'peerDeleted';
}
