import { invariant } from 'es-toolkit';
import { useContext } from 'react';

import { InteractionContext, type InteractionState } from '../context/InteractionContext';

export function useInteractionState(): InteractionState {
  const interactionState = useContext(InteractionContext);
  invariant(interactionState, 'useInteractionState requires an InteractionContext provider');
  return interactionState;
}
