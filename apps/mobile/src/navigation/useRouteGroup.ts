import { useStore } from '@nanostores/react';
import { atom, computed } from 'nanostores';
import { useMemo } from 'react';

import type { AppState, PairingState } from '@/services';

export type RouteGroup =
  | 'onboarding'
  | 'locked'
  | 'pairingCode'
  | 'sharedSecret'
  | 'pairingSuccess'
  | 'pairingFailure'
  | 'conversation';

const ROUTE_GROUP_BY_PAIRING_STATUS: Record<PairingState['status'], RouteGroup> = {
  idle: 'pairingCode',
  creatingCode: 'pairingCode',
  waiting: 'pairingCode',
  codeExpired: 'pairingCode',
  enteringSecret: 'sharedSecret',
  waitingForPeerSecret: 'sharedSecret',
  comparing: 'sharedSecret',
  waitingForStorage: 'sharedSecret',
  succeeded: 'pairingSuccess',
  failed: 'pairingFailure',
  sealed: 'conversation',
};

export function useRouteGroup(appState: AppState): RouteGroup {
  const routeGroupStore = useMemo(() => {
    if (appState.status === 'locked') return atom<RouteGroup>('locked');
    if (appState.status !== 'ready') return atom<RouteGroup>('onboarding');
    return computed(
      appState.session.pairing.state,
      ({ status }) => ROUTE_GROUP_BY_PAIRING_STATUS[status],
    );
  }, [appState]);

  return useStore(routeGroupStore);
}
