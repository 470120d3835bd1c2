import { compact } from 'es-toolkit';

import { hasContent, type Message } from '@/services';

export type ActionName = 'reply' | 'copy' | 'edit' | 'star' | 'unstar' | 'delete';

export const ACTION_LABELS: Record<ActionName, string> = {
  reply: 'Reply',
  copy: 'Copy',
  edit: 'Edit',
  star: 'Star',
  unstar: 'Unstar',
  delete: 'Delete',
};

/** True if `message` accepts a reply or a reaction. */
export function canRespondTo(message: Message, isReadOnly: boolean): boolean {
  return hasContent(message) && !isReadOnly;
}

/** In menu order. With `isReadOnly`, only the actions that send nothing remain. */
export function listAvailableActions(message: Message, isReadOnly: boolean): ActionName[] {
  if (!hasContent(message)) return ['delete'];
  return compact([
    !isReadOnly && 'reply',
    Boolean(message.body) && 'copy',
    !isReadOnly && message.isOutgoing && message.kind === 'text' && 'edit',
    message.isStarred ? 'unstar' : 'star',
    'delete',
  ] as const);
}
