import { useCallback } from 'react';

import { useConversation, useHistoryQuery, useWriteFailureReporter } from '@/shared/hooks';

export function useStarredList() {
  const { history, actions } = useConversation();
  const reportFailure = useWriteFailureReporter();
  const query = useHistoryQuery(useCallback(() => history.listStarred(), [history]));

  function removeStar(messageId: string) {
    reportFailure(actions.setStarred(messageId, false), "The star couldn't be removed.");
  }

  return { ...query, removeStar };
}
