import { useEffect, useMemo, useState, type ReactNode } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ToastActions } from '../context/ToastContext';
import { useStyles } from '../hooks/useStyles';
import { triggerErrorHaptic } from '../utils/haptics';
import { Notice } from './Notice';
import { buildStyles } from './styles/ToastProvider.styles';

const TOAST_DURATION_MS = 5000;

/** Displays one toast at a time, at the top of the screen where the keyboard cannot cover it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  // An object, so that repeating the same message restarts the timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const toastActions = useMemo<ToastActions>(
    () => ({
      showErrorToast: (message) => {
        triggerErrorHaptic();
        setToast({ message });
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={toastActions}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[styles.toast, { top: insets.top }]}
        >
          <Notice tone="danger" message={toast.message} />
        </Animated.View>
      )}
    </ToastContext>
  );
}
