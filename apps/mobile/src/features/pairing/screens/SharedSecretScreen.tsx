import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationDialog } from '@/shared/components';
import { useAndroidBackButton, useWakeLock } from '@/shared/hooks';

import { ComparisonProgress } from '../components/ComparisonProgress';
import { SharedSecretForm } from '../components/SharedSecretForm';
import { usePairing } from '../hooks/usePairing';

export function SharedSecretScreen() {
  const { pairing, state } = usePairing();
  const [isCancelDialogVisible, setIsCancelDialogVisible] = useState(false);

  const showCancelDialog = useCallback(() => {
    Keyboard.dismiss();
    setIsCancelDialogVisible(true);
  }, []);
  useAndroidBackButton(showCancelDialog);
  // Every other status of this screen ends by a timeout.
  useWakeLock(state.status !== 'waitingForStorage');

  return (
    <>
      {state.status === 'enteringSecret' ? (
        <SharedSecretForm
          onSubmit={(secret) => pairing.submitSecret(secret)}
          onBack={showCancelDialog}
        />
      ) : (
        <ComparisonProgress
          peerSecretExpiresAt={state.status === 'waitingForPeerSecret' ? state.expiresAt : null}
          hasSaveFailed={state.status === 'waitingForStorage'}
          onBack={showCancelDialog}
        />
      )}
      <ConfirmationDialog
        isVisible={isCancelDialogVisible}
        title="Stop pairing?"
        message="This ends the attempt on both phones. You'll need a new code to try again."
        confirmLabel="Stop pairing"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={() => pairing.cancel()}
        onCancel={() => setIsCancelDialogVisible(false)}
      />
    </>
  );
}
