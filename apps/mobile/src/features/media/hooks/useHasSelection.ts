import { useStore } from '@nanostores/react';
import { computed } from 'nanostores';
import { useMemo } from 'react';

import { useAppService } from '@/shared/hooks';

/** True while the preview has an item or a caption. Typing a caption causes no render. */
export function useHasSelection(): boolean {
  const { mediaSelection } = useAppService();
  const hasSelectionStore = useMemo(
    () =>
      computed(
        mediaSelection.state,
        ({ items, caption }) => items.length > 0 || caption.trim() !== '',
      ),
    [mediaSelection],
  );
  return useStore(hasSelectionStore);
}
