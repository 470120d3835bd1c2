import { useStore } from '@nanostores/react';
import { useEffect, useState } from 'react';

import { useConversation } from './useConversation';

type QueryState<Data> =
  { status: 'loading' | 'failed'; data?: undefined } | { status: 'loaded'; data: Data };

/**
 * Runs `loadData`, which must be memoized, on mount and after every change to the messages.
 * The previous result stays until the latest call settles; earlier calls are ignored.
 */
export function useHistoryQuery<Data>(loadData: () => Promise<Data>) {
  const changeCount = useStore(useConversation().history.changeCount);
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isLatest = true;
    loadData().then(
      (data) => isLatest && setState({ status: 'loaded', data }),
      () => isLatest && setState({ status: 'failed' }),
    );
    return () => {
      isLatest = false;
    };
  }, [loadData, changeCount, retryCount]);

  function retryQuery() {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { ...state, retryQuery };
}
