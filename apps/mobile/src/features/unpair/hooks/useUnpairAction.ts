import { useState } from 'react';

import { useConversation } from '@/shared/hooks';
import { triggerErrorHaptic } from '@/shared/utils';

type ActionName =
  'requestUnpair' | 'withdrawRequest' | 'declineRequest' | 'confirmRequest' | 'eraseAlone';

export interface UnpairAction {
  /** The latest action, unless it failed. */
  name: ActionName | null;
  runningName: ActionName | null;
  hasFailed: boolean;
  runAction: (name: ActionName) => void;
}

/** Runs one method of the unpair service at a time, and reports how the latest call went. */
export function useUnpairAction(): UnpairAction {
  const { unpair } = useConversation();
  const [name, setName] = useState<ActionName | null>(null);
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  function runAction(nextName: ActionName) {
    if (status === 'running') return;
    setName(nextName);
    setStatus('running');
    unpair[nextName]().then(
      () => setStatus('idle'),
      () => {
        setStatus('failed');
        triggerErrorHaptic();
      },
    );
  }

  return {
    name: status === 'failed' ? null : name,
    runningName: status === 'running' ? name : null,
    hasFailed: status === 'failed',
    runAction,
  };
}
