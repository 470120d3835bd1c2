import { useState } from 'react';

import type { MediaMessage } from '@/services';
import { useConversation, useToast } from '@/shared/hooks';
import { formatByteSize } from '@/shared/utils';

import { sumSizeBytes } from '../utils/storageSummary';

export function useMediaDeletion(onDeleted: () => void) {
  const { actions } = useConversation();
  const { showErrorToast, showSuccessToast } = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteMedia(messages: MediaMessage[]) {
    setIsDeleting(true);
    try {
      await actions.deleteForMe(messages.map(({ id }) => id));
      showSuccessToast(`Freed ${formatByteSize(sumSizeBytes(messages))}`);
      onDeleted();
    } catch {
      showErrorToast("That couldn't be deleted. Free a little space outside Sotto and try again.");
    }
    setIsDeleting(false);
  }

  return { isDeleting, deleteMedia };
}
