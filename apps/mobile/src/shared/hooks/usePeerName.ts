import { useStore } from '@nanostores/react';

import { useConversation } from './useConversation';

/** The only source of the name under which the peer appears after pairing. */
export function usePeerName() {
  const nickname = useStore(useConversation().settings.nickname);
  return { peerName: nickname ?? 'Your person', midSentencePeerName: nickname ?? 'your person' };
}
