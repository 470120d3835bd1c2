import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '@/shared/hooks';

/**
 * `beforeRemove` covers the back button, the swipe and Android's back. Unlike an unmount, it does
 * not fire when the pairing state replaces the screen with the next step.
 */
export function useCancelPairingOnLeave(): void {
  const navigation = useNavigation();
  const { pairing } = useSession();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!event.defaultPrevented) pairing.cancel();
      }),
    [navigation, pairing],
  );
}
