import { compact, sumBy } from 'es-toolkit';

import type { MediaMessage } from '@/services';
import { formatByteSize } from '@/shared/utils';

export function sumSizeBytes(messages: MediaMessage[]): number {
  return sumBy(messages, ({ attachment }) => attachment.sizeBytes);
}

export function formatItemCount(itemCount: number): string {
  return itemCount === 1 ? '1 item' : `${itemCount.toLocaleString()} items`;
}

/** The consequences of deleting `messages` from this phone. */
export function describeDeletion(messages: MediaMessage[], peerName: string): string {
  const starredCount = messages.filter(({ isStarred }) => isStarred).length;
  const hasUnsentMessage = messages.some(
    ({ isOutgoing, status }) => isOutgoing && status === 'queued',
  );
  return compact([
    `This frees ${formatByteSize(sumSizeBytes(messages))}.`,
    starredCount > 0 && `It includes ${formatItemCount(starredCount)} you starred.`,
    hasUnsentMessage && 'Anything still sending is cancelled.',
    `${peerName} keeps whatever is already on their phone. There is no undo.`,
  ]).join(' ');
}
