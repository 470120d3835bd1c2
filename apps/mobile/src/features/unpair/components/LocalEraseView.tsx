import type { ReactNode } from 'react';

import { FeatureRow } from '@/shared/components';
import { usePeerName } from '@/shared/hooks';

import { useHistorySummary } from '../hooks/useHistorySummary';
import type { UnpairAction } from '../hooks/useUnpairAction';
import { HoldButton } from './HoldButton';
import { NoUndoRow } from './NoUndoRow';
import { UnpairLayout } from './UnpairLayout';

const NO_PEER_ROW = {
  title: 'The choice is yours',
  description: 'You can erase now, or keep reading for as long as you like.',
};

const buildTexts = (peerName: string) => ({
  unanswered: {
    title: 'No answer in 7 days',
    description: 'You can now end it on your own.',
    peerRow: {
      title: `${peerName} is told later`,
      description: 'Their copy stays until they open Sotto and erase it.',
    },
  },
  endedByPeer: {
    title: 'This pairing has ended',
    description: `${peerName} erased their copy.`,
    peerRow: NO_PEER_ROW,
  },
  peerDeleted: {
    title: 'The other phone is gone',
    description: 'It is no longer paired with this one.',
    peerRow: NO_PEER_ROW,
  },
});

interface LocalEraseViewProps {
  reason: 'unanswered' | 'endedByPeer' | 'peerDeleted';
  action: UnpairAction;
  secondaryButton: ReactNode;
}

/** Offers the erase that needs no confirmation from the peer. */
export function LocalEraseView({ reason, action, secondaryButton }: LocalEraseViewProps) {
  const { peerName } = usePeerName();
  const historySummary = useHistorySummary();
  const { title, description, peerRow } = buildTexts(peerName)[reason];

  return (
    <UnpairLayout
      title={title}
      description={description}
      hasActionFailed={action.hasFailed}
      footer={
        <>
          <HoldButton
            label="Hold to erase my copy"
            confirmation={{
              title: 'Erase your copy?',
              message: 'The whole conversation is erased from this phone. There is no undo.',
              confirmLabel: 'Erase my copy',
            }}
            onComplete={() => action.runAction('eraseAlone')}
          />
          {secondaryButton}
        </>
      }
    >
      <FeatureRow icon="person-outline" {...peerRow} />
      <FeatureRow
        icon="flame-outline"
        tone="danger"
        title="This phone erases it all"
        description={historySummary}
      />
      <NoUndoRow />
    </UnpairLayout>
  );
}
