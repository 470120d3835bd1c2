import { useState } from 'react';

import { Button, ConfirmationDialog } from '@/shared/components';
import { useAppService } from '@/shared/hooks';

/** Erases a local store that cannot be opened, after a confirmation. */
export function EraseButton({ variant }: { variant: 'danger' | 'text' }) {
  const appService = useAppService();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmErase() {
    setIsConfirming(false);
    void appService.eraseAndStartOver();
  }

  return (
    <>
      <Button
        label="Erase and start over"
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming}
        isDestructive
        title="Erase this conversation?"
        message="Every message on this phone is destroyed and your pairing ends. There is no undo."
        confirmLabel="Erase forever"
        cancelLabel="Keep it"
        onConfirm={confirmErase}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
