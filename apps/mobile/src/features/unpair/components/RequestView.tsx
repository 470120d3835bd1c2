import { Button, FeatureRow } from '@/shared/components';
import { usePeerName } from '@/shared/hooks';

import { useHistorySummary } from '../hooks/useHistorySummary';
import type { UnpairAction } from '../hooks/useUnpairAction';
import { HoldButton } from './HoldButton';
import { NoUndoRow } from './NoUndoRow';
import { UnpairLayout } from './UnpairLayout';

interface RequestViewProps {
  action: UnpairAction;
  onReturnToChat: () => void;
}

export function RequestView({ action, onReturnToChat }: RequestViewProps) {
  const { peerName } = usePeerName();
  const historySummary = useHistorySummary();

  return (
    <UnpairLayout
      title="End your pairing?"
      description="You both have to agree."
      hasActionFailed={action.hasFailed}
      footer={
        <>
          <HoldButton
            label="Hold to end pairing"
            confirmation={{
              title: 'Ask to end the pairing?',
              message: `${peerName} is asked first. If they confirm, the whole conversation is erased on both phones.`,
              confirmLabel: 'Send request',
            }}
            onComplete={() => action.runAction('requestUnpair')}
          />
          <Button label="Keep our conversation" variant="text" onPress={onReturnToChat} />
        </>
      }
    >
      <FeatureRow
        icon="people-outline"
        title={`${peerName} is asked first`}
        description="Nothing is erased until they confirm."
      />
      <FeatureRow
        icon="flame-outline"
        tone="danger"
        title="Both phones erase it all"
        description={historySummary}
      />
      <NoUndoRow />
    </UnpairLayout>
  );
}
