import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LayoutAnimationConfig } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ToastActions } from '../context/ToastContext';
import { useStyles } from '../hooks/useStyles';
import { triggerErrorHaptic, triggerSuccessHaptic } from '../utils/haptics';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Notice } from './Notice';
import { buildStyles } from './styles/ToastProvider.styles';

const DURATION_MS_BY_TONE = { danger: 5000, success: 2500 };

interface Toast {
  tone: keyof typeof DURATION_MS_BY_TONE;
  message: string;
}

/**
 * Displays one toast at a time, at the top of the screen where the keyboard cannot cover it.
 * Unmounting the provider removes the toast and `children` at once, without exit animations.
 */
export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const toastActions = useMemo<ToastActions>(
    () => ({
      showErrorToast: (message) => {
        triggerErrorHaptic();
        setToast({ tone: 'danger', message });
      },
      showSuccessToast: (message) => {
        triggerSuccessHaptic();
        // An error is announced by its Notice.
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ tone: 'success', message });
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={toastActions}>
      <LayoutAnimationConfig skipExiting>
        <View collapsable={false} style={styles.container}>
          {children}
          {toast && (
            <Animated.View
              entering={FadeIn}
              exiting={FadeOut}
              style={[styles.toast, styles[toast.tone], { top: insets.top }]}
            >
              {toast.tone === 'danger' ? (
                <Notice tone="danger" message={toast.message} />
              ) : (
                <>
                  <InlineIcon name="checkmark-circle" size={20} color="background" />
                  <AppText variant="secondaryStrong" color="background" style={styles.successText}>
                    {toast.message}
                  </AppText>
                </>
              )}
            </Animated.View>
          )}
        </View>
      </LayoutAnimationConfig>
    </ToastContext>
  );
}
