import { useStore } from '@nanostores/react';

import { useAppService } from '@/shared/hooks';

import { BIOMETRIC_LABELS } from '../utils/biometricLabels';

/** `biometricLabel` is null when the phone has no enrolled biometrics. */
export function useLock() {
  const { lock } = useAppService();
  const settings = useStore(lock.settings);
  const biometricType = useStore(lock.biometricType);

  return { lock, settings, biometricLabel: biometricType && BIOMETRIC_LABELS[biometricType] };
}
