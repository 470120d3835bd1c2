import { useStore } from '@nanostores/react';

import { useSession } from '@/shared/hooks';

export function usePairing() {
  const { pairing, connectionStatus } = useSession();

  return {
    pairing,
    state: useStore(pairing.state),
    connectionStatus: useStore(connectionStatus),
  };
}
