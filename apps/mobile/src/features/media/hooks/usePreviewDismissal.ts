import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppService } from '@/shared/hooks';

import { useHasSelection } from './useHasSelection';

/** The preview closes only by becoming empty, so back navigation discards the selection first. */
export function usePreviewDismissal(onDiscard: () => void) {
  const navigation = useNavigation();
  const { mediaSelection } = useAppService();
  const hasSelection = useHasSelection();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardSelection() {
    setIsConfirming(false);
    onDiscard();
    mediaSelection.clear();
  }

  function requestDiscard() {
    if (mediaSelection.state.get().caption.trim() === '') discardSelection();
    else setIsConfirming(true);
  }

  usePreventRemove(hasSelection, requestDiscard);

  useEffect(() => {
    if (!hasSelection) navigation.goBack();
  }, [navigation, hasSelection]);

  return {
    isConfirming,
    requestDiscard,
    discardSelection,
    cancelDiscard: () => setIsConfirming(false),
  };
}
