import { useMemo } from 'react';

import { useConversation, useToast } from '@/shared/hooks';

/** The timeline's page loads, each of which reports its failure in a toast. */
export function usePaging() {
  const { timeline } = useConversation();
  const { showErrorToast } = useToast();

  return useMemo(() => {
    const reportFailure = () => showErrorToast("Those messages couldn't be loaded. Try again.");
    return {
      loadOlder: () => void timeline.loadOlder().catch(reportFailure),
      loadNewer: () => void timeline.loadNewer().catch(reportFailure),
      loadLatest: () => timeline.showLatest().catch(reportFailure),
    };
  }, [timeline, showErrorToast]);
}
