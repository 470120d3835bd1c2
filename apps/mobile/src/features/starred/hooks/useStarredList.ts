import { useCallback } from 'react';

import { useConversation, useHistoryQuery, useToast } from '@/shared/hooks';

export function useStarredList() {
  const { history, actions } = useConversation();
  const { showErrorToast } = useToast();
  const query = useHistoryQuery(useCallback(() => history.listStarred(), [history]));

  function removeStar(messageId: string) {
    actions
      .setStarred(messageId, false)
      .catch(() =>
        showErrorToast("The star couldn't be removed. Check that this phone has free space."),
      );
  }

  return { ...query, removeStar };
}
