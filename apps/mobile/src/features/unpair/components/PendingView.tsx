import { useStore } from '@nanostores/react';

import { Button, FeatureRow } from '@/shared/components';
import { useDateFormat, usePeerName, useSession, useTimeFormat } from '@/shared/hooks';

import { useHasTimePassed } from '../hooks/useHasTimePassed';
import type { UnpairAction } from '../hooks/useUnpairAction';
import { LocalEraseView } from './LocalEraseView';
import { UnpairLayout } from './UnpairLayout';

const DATE_OPTIONS = { day: 'numeric', month: 'long' } as const;

interface PendingViewProps {
  request: { requestedAt: number; eraseAllowedAt: number };
  action: UnpairAction;
  onReturnToChat: () => void;
}

export function PendingView({ request, action, onReturnToChat }: PendingViewProps) {
  const { midSentencePeerName } = usePeerName();
  const dateFormat = useDateFormat(DATE_OPTIONS);
  const timeFormat = useTimeFormat();
  const connectionStatus = useStore(useSession().connectionStatus);
  const isEraseAllowed = useHasTimePassed(request.eraseAllowedAt);
  const isDisconnected = connectionStatus === 'offline' || connectionStatus === 'unreachable';

  const formatDateTime = (timestamp: number) =>
    `${dateFormat.format(timestamp)} at ${timeFormat.format(timestamp)}`;

  const withdrawButton = (
    <Button
      label="Withdraw request"
      variant={isEraseAllowed ? 'text' : 'neutral'}
      isLoading={action.runningName === 'withdrawRequest'}
      onPress={() => action.runAction('withdrawRequest')}
    />
  );

  if (isEraseAllowed) {
    return <LocalEraseView reason="unanswered" action={action} secondaryButton={withdrawButton} />;
  }

  return (
    <UnpairLayout
      title={`Waiting for ${midSentencePeerName}`}
      description={`You asked on ${formatDateTime(request.requestedAt)}.`}
      hasActionFailed={action.hasFailed}
      footer={
        <>
          {withdrawButton}
          <Button label="Back to chat" variant="text" onPress={onReturnToChat} />
        </>
      }
    >
      {isDisconnected && (
        <FeatureRow
          icon="cloud-offline-outline"
          tone="primary"
          title="You're not connected"
          description="The request and their answer wait until you are."
        />
      )}
      <FeatureRow
        icon="chatbubbles-outline"
        title="Nothing is erased yet"
        description="You can still write, or change your mind, until they confirm."
      />
      <FeatureRow
        icon="calendar-outline"
        title="If they don't answer"
        description={`From ${formatDateTime(request.eraseAllowedAt)}, you can erase your copy without them.`}
      />
    </UnpairLayout>
  );
}
