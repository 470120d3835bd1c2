import { Button, SealLogo } from '@/shared/components';
import { usePeerName } from '@/shared/hooks';

import { UnpairLayout } from './UnpairLayout';

interface CancelledViewProps {
  reason: 'withdrawn' | 'declined' | 'incomingCancelled';
  onReturnToChat: () => void;
}

export function CancelledView({ reason, onReturnToChat }: CancelledViewProps) {
  const { peerName } = usePeerName();
  const titles = {
    withdrawn: 'Request withdrawn',
    declined: `${peerName} declined`,
    incomingCancelled: 'The request is closed',
  };

  return (
    <UnpairLayout
      title={titles[reason]}
      description={"Nothing was erased.\nYou're still paired."}
      Illustration={SealLogo}
      footer={<Button label="Back to chat" onPress={onReturnToChat} />}
    />
  );
}
