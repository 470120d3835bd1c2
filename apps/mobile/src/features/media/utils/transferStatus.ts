import type { MediaMessage } from '@/services';

export type TransferStatus =
  'uploading' | 'downloading' | 'paused' | 'storageFull' | 'downloadFailed' | 'idle';

export function getTransferStatus(
  { isOutgoing, status }: Pick<MediaMessage, 'isOutgoing' | 'status'>,
  isStorageFull: boolean,
): TransferStatus {
  if (isOutgoing) return status === 'queued' ? 'uploading' : 'idle';
  if (status === 'queued') return isStorageFull ? 'storageFull' : 'downloading';
  if (status === 'paused') return 'paused';
  return status === 'failed' ? 'downloadFailed' : 'idle';
}

/** Whether every chunk of the message's file is on this phone. */
export function hasCompleteFile({ isOutgoing, status }: MediaMessage): boolean {
  return isOutgoing || status === 'delivered';
}
