import { createContext } from 'react';

export interface ToastActions {
  showErrorToast: (message: string) => void;
  showSuccessToast: (message: string) => void;
}

export const ToastContext = createContext<ToastActions | null>(null);
