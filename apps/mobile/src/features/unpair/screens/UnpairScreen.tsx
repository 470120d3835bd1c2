import { useStore } from '@nanostores/react';
import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { Button } from '@/shared/components';
import { useConversation } from '@/shared/hooks';

import { CancelledView } from '../components/CancelledView';
import { LocalEraseView } from '../components/LocalEraseView';
import { PendingView } from '../components/PendingView';
import { RequestView } from '../components/RequestView';
import { useUnpairAction } from '../hooks/useUnpairAction';

export function UnpairScreen({ navigation }: RootScreenProps<'Unpair'>): ReactElement {
  const state = useStore(useConversation().unpair.state);
  const action = useUnpairAction();
  const [transition, setTransition] = useState({ from: state.status, to: state.status });
  if (transition.to !== state.status) setTransition({ from: transition.to, to: state.status });

  const returnToChat = () => navigation.popTo('Chat');

  if (state.status === 'sealed' && transition.from === 'pending') {
    const reason = action.name === 'withdrawRequest' ? 'withdrawn' : 'declined';
    return <CancelledView reason={reason} onReturnToChat={returnToChat} />;
  }

  if (state.status === 'sealed' && transition.from === 'incoming') {
    return <CancelledView reason="incomingCancelled" onReturnToChat={returnToChat} />;
  }

  switch (state.status) {
    case 'sealed':
    case 'incoming':
      return <RequestView action={action} onReturnToChat={returnToChat} />;
    case 'pending':
      return <PendingView request={state} action={action} onReturnToChat={returnToChat} />;
    case 'endedByPeer':
    case 'peerDeleted':
      return (
        <LocalEraseView
          reason={state.status}
          action={action}
          secondaryButton={<Button label="Back to chat" variant="text" onPress={returnToChat} />}
        />
      );
  }
}
