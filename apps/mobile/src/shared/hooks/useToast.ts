import { invariant } from 'es-toolkit';
import { useContext } from 'react';

import { ToastContext, type ToastActions } from '../context/ToastContext';

export function useToast(): ToastActions {
  const toastActions = useContext(ToastContext);
  invariant(toastActions, 'useToast requires a ToastProvider ancestor');
  return toastActions;
}
