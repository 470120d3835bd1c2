import { useStore } from '@nanostores/react';
import { useState } from 'react';

import { Button, Sheet } from '@/shared/components';
import { useConversation, usePeerName } from '@/shared/hooks';

import { useUnpairAction } from '../hooks/useUnpairAction';
import { SheetPrompt } from './SheetPrompt';

/** Presents the peer's request, or the end of the pairing, above whichever screen is open. */
export function UnpairSheets() {
  const { status } = useStore(useConversation().unpair.state);
  const [isEndedSheetDismissed, setIsEndedSheetDismissed] = useState(false);
  const dismissEndedSheet = () => setIsEndedSheetDismissed(true);

  return (
    <>
      <Sheet label="Request to end the pairing" isVisible={status === 'incoming'}>
        <IncomingRequestPrompt />
      </Sheet>
      <Sheet
        label="Pairing ended"
        isVisible={status === 'endedByPeer' && !isEndedSheetDismissed}
        onDismiss={dismissEndedSheet}
      >
        <EndedByPeerPrompt onDismiss={dismissEndedSheet} />
      </Sheet>
    </>
  );
}

function IncomingRequestPrompt() {
  const { peerName } = usePeerName();
  const { runningName, hasFailed, runAction } = useUnpairAction();

  return (
    <SheetPrompt
      title={`${peerName} wants to end the\u00A0pairing`}
      description="If you confirm, the whole conversation is erased on both phones. There is no undo."
      hasActionFailed={hasFailed}
    >
      <Button
        label="Confirm ending"
        variant="danger"
        isLoading={runningName === 'confirmRequest'}
        onPress={() => runAction('confirmRequest')}
      />
      <Button
        label="Decline"
        variant="neutral"
        isLoading={runningName === 'declineRequest'}
        onPress={() => runAction('declineRequest')}
      />
    </SheetPrompt>
  );
}

function EndedByPeerPrompt({ onDismiss }: { onDismiss: () => void }) {
  const { peerName } = usePeerName();
  const { runningName, hasFailed, runAction } = useUnpairAction();

  return (
    <SheetPrompt
      title={`${peerName} has ended the\u00A0pairing`}
      description="Their copy is gone. Yours stays readable until you erase it. There is no undo."
      hasActionFailed={hasFailed}
    >
      <Button
        label="Erase my copy"
        variant="danger"
        isLoading={runningName === 'eraseAlone'}
        onPress={() => runAction('eraseAlone')}
      />
      <Button label="Keep reading" variant="neutral" onPress={onDismiss} />
    </SheetPrompt>
  );
}
