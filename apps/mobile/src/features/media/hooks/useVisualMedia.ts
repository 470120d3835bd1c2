import { intersectionBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { MediaMessage } from '@/services';

import { useStoredMedia } from './useStoredMedia';

/**
 * The photos and videos that were complete on mount and still exist, oldest first; null until they
 * load. Each keeps its object identity, because a new object would be decrypted again.
 */
export function useVisualMedia() {
  const { status, data } = useStoredMedia();
  const [initialMessages, setInitialMessages] = useState<MediaMessage[] | null>(null);

  if (data && !initialMessages) setInitialMessages(data.filter(({ kind }) => kind !== 'voice'));

  const messages = useMemo(
    () => (data && initialMessages ? intersectionBy(initialMessages, data, ({ id }) => id) : null),
    [data, initialMessages],
  );
  return { messages, hasFailed: status === 'failed' };
}
