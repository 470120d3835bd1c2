import { useNavigation } from '@react-navigation/native';

import { useSession } from '@/shared/hooks';

/** Returns the function that leaves passcode set-up: for Chat after pairing, or else for Settings. */
export function useSetupCompletion(): () => void {
  const navigation = useNavigation();
  const { pairing } = useSession();

  return () => {
    if (pairing.state.get().status === 'succeeded') pairing.dismissResult();
    else navigation.goBack();
  };
}
