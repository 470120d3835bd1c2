import { useCallback, useSyncExternalStore } from 'react';

import type { MediaMessage } from '@/services';
import { useConversation, useWriteFailureReporter } from '@/shared/hooks';

import { getTransferStatus } from '../utils/transferStatus';

export type Transfer = ReturnType<typeof useTransfer>;

/** Selects one message's progress, so that a transfer renders no other row. */
export function useTransfer(message: MediaMessage) {
  const { transfers } = useConversation();
  const reportFailure = useWriteFailureReporter();
  const subscribeToProgress = useCallback(
    (onChange: () => void) => transfers.progress.listen(onChange),
    [transfers],
  );
  const progress = useSyncExternalStore(
    subscribeToProgress,
    () => transfers.progress.get()[message.id],
  );

  return {
    status: getTransferStatus(message, progress?.isStorageFull ?? false),
    transferredBytes: progress?.transferredBytes ?? 0,
    cancelTransfer: () =>
      reportFailure(transfers.cancelTransfer(message.id), "That couldn't be saved."),
    resumeDownload: () =>
      reportFailure(transfers.resumeDownload(message.id), "That couldn't be saved."),
  };
}
