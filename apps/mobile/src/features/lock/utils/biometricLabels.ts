import type { BiometricType } from '@/services';
import type { IconName } from '@/shared/components';

export interface BiometricLabel {
  /** Cased for the middle of a sentence. */
  name: string;
  icon: IconName;
}

export const BIOMETRIC_LABELS: Record<BiometricType, BiometricLabel> = {
  faceId: { name: 'Face ID', icon: 'scan-outline' },
  touchId: { name: 'Touch ID', icon: 'finger-print' },
  fingerprint: { name: 'fingerprint', icon: 'finger-print' },
  face: { name: 'face recognition', icon: 'scan-outline' },
  other: { name: 'biometrics', icon: 'finger-print' },
};
