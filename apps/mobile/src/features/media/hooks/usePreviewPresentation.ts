import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { useConversation } from '@/shared/hooks';

import { useHasSelection } from './useHasSelection';

/**
 * Opens the preview whenever a selection exists. The button that started the picker cannot do
 * that, because a lock may have unmounted it by the time the picker returns.
 */
export function usePreviewPresentation(onSendStart: () => void): void {
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>();
  const { mediaSender } = useConversation();
  const isFocused = useIsFocused();
  const hasSelection = useHasSelection();
  const handleSendStart = useEffectEvent(onSendStart);

  useEffect(() => {
    if (isFocused && hasSelection) navigation.navigate('MediaPreview');
  }, [navigation, isFocused, hasSelection]);

  useEffect(
    () =>
      mediaSender.preparation.listen((preparation, previousPreparation) => {
        if (preparation && !previousPreparation) handleSendStart();
      }),
    [mediaSender],
  );
}
