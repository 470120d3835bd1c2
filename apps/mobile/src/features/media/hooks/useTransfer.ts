import { useCallback, useSyncExternalStore } from 'react';

import type { MediaMessage } from '@/services';
import { useConversation, useToast } from '@/shared/hooks';

import { getTransferStatus } from '../utils/transferStatus';

export type Transfer = ReturnType<typeof useTransfer>;

/** Selects one message's progress, so that a transfer renders no other row. */
export function useTransfer(message: MediaMessage) {
  const { transfers } = useConversation();
  const { showErrorToast } = useToast();
  const subscribeToProgress = useCallback(
    (onChange: () => void) => transfers.progress.listen(onChange),
    [transfers],
  );
  const progress = useSyncExternalStore(
    subscribeToProgress,
    () => transfers.progress.get()[message.id],
  );

  const reportFailure = () =>
    showErrorToast("That couldn't be saved. Check that this phone has free space.");

  return {
    status: getTransferStatus(message, progress?.isStorageFull ?? false),
    transferredBytes: progress?.transferredBytes ?? 0,
    cancelTransfer: () => void transfers.cancelTransfer(message.id).catch(reportFailure),
    resumeDownload: () => void transfers.resumeDownload(message.id).catch(reportFailure),
  };
}
