import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import type { MediaMessage } from '@/services';
import { useConversation } from '@/shared/hooks';

/** Undefined until the thumbnail's chunk has arrived. A change of `transferredBytes` retries. */
export function useThumbnailUri(message: MediaMessage, transferredBytes: number) {
  const { mediaReader } = useConversation();
  const [thumbnail, setThumbnail] = useState<{ messageId: string; uri: string } | null>(null);
  // A recycled row still holds the state of its previous message.
  const uri =
    thumbnail?.messageId === message.id
      ? thumbnail.uri
      : mediaReader.getCachedThumbnailUri(message.id);

  useEffect(() => {
    if (uri) return;
    let isCurrent = true;
    // After a failed read the placeholder stays.
    mediaReader.readThumbnailUri(message).then((loadedUri) => {
      if (isCurrent && loadedUri) setThumbnail({ messageId: message.id, uri: loadedUri });
    }, noop);
    return () => {
      isCurrent = false;
    };
  }, [mediaReader, message, transferredBytes, uri]);

  return uri;
}
