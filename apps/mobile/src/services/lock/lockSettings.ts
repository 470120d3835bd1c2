import type { StoreKeyRecord } from '@/storage';

export const MAX_PASSCODE_ATTEMPTS = 10;

export interface LockSettings {
  hasPasscode: boolean;
  isBiometricEnabled: boolean;
  locksOnBackground: boolean;
  attemptsLeft: number;
}

export function getLockSettings(record: StoreKeyRecord | null): LockSettings {
  const hasPasscode = record?.protection === 'passcode';
  return {
    hasPasscode,
    isBiometricEnabled: hasPasscode && record.isBiometricEnabled,
    locksOnBackground: hasPasscode && record.locksOnBackground,
    attemptsLeft: MAX_PASSCODE_ATTEMPTS - (hasPasscode ? record.failedAttempts : 0),
  };
}
