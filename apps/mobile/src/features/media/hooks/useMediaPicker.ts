import { useState } from 'react';

import type { MediaPermission, MediaSource } from '@/services';
import { useAppService, useToast } from '@/shared/hooks';

/** Adds to the media selection, which opens the preview. */
export function useMediaPicker() {
  const { mediaSelection } = useAppService();
  const { showErrorToast } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const [deniedPermission, setDeniedPermission] = useState<MediaPermission | null>(null);

  function pickMedia(source: MediaSource) {
    setIsPicking(true);
    mediaSelection
      .pickMedia(source)
      .then((result) => setDeniedPermission(result?.deniedPermission ?? null))
      .catch(() => {
        const sourceName = source === 'library' ? 'Your photos' : 'The camera';
        showErrorToast(`${sourceName} couldn't be opened. Check that this phone has free space.`);
      })
      .finally(() => setIsPicking(false));
  }

  return {
    isPicking,
    pickMedia,
    deniedPermission,
    clearDeniedPermission: () => setDeniedPermission(null),
  };
}
