import { useStore } from '@nanostores/react';
import { invariant } from 'es-toolkit';

import type { Conversation } from '@/services';

import { useSession } from './useSession';

export function useConversation(): Conversation {
  const conversation = useStore(useSession().conversation);
  invariant(conversation, 'useConversation requires pairing status succeeded or sealed');
  return conversation;
}
