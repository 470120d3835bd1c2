import { useStore } from '@nanostores/react';
import { invariant } from 'es-toolkit';

import type { Session } from '@/services';

import { useAppService } from './useAppService';

export function useSession(): Session {
  const state = useStore(useAppService().state);
  invariant(state.status === 'ready', `useSession requires app status ready, got ${state.status}`);
  return state.session;
}
