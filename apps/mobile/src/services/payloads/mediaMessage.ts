import type { Message, StoredFile } from '@/storage';

import type { MediaKind } from './mediaLimits';

export type MediaMessage = Message & StoredFile & { kind: MediaKind };

export function isMediaMessage(message: Message | null): message is MediaMessage {
  return Boolean(message?.attachment);
}
