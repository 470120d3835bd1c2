import { useCallback } from 'react';

import { useConversation, useHistoryQuery } from '@/shared/hooks';

import { hasCompleteFile } from '../utils/transferStatus';

/** The photos, videos and voice notes whose files are on this phone, oldest first. */
export function useStoredMedia() {
  const { history } = useConversation();
  return useHistoryQuery(
    useCallback(async () => (await history.listMedia()).filter(hasCompleteFile), [history]),
  );
}
