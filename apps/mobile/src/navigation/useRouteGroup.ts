import { useStore } from '@nanostores/react';
import { atom, computed } from 'nanostores';
import { useMemo } from 'react';

import type { PairingState, Session } from '@/services';

export type RouteGroup =
  | 'onboarding'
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
  succeeded: 'pairingSuccess',
  failed: 'pairingFailure',
  sealed: 'conversation',
};

/** `session` is null until the device has an identity. */
export function useRouteGroup(session: Session | null): RouteGroup {
  const routeGroupStore = useMemo(() => {
    if (!session) return atom<RouteGroup>('onboarding');
    return computed(session.pairing.state, ({ status }) => ROUTE_GROUP_BY_PAIRING_STATUS[status]);
  }, [session]);

  return useStore(routeGroupStore);
}
