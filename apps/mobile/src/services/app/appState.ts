import { KeyMissingError, SecureStorageUnreadableError } from '@/storage';

import type { Session } from './Session';

export type LaunchFailureReason =
  'storageUnreadable' | 'keyMissing' | 'eraseIncomplete' | 'unexpected';
export type EraseReason = 'attemptsExhausted' | 'userRequested' | 'unpaired';

export type AppState =
  | { status: 'launching' }
  | { status: 'launchFailed'; reason: LaunchFailureReason }
  | { status: 'noIdentity' }
  | { status: 'locked' }
  | { status: 'ready'; session: Session }
  | { status: 'erasing'; reason: EraseReason };

export function classifyLaunchError(error: unknown): LaunchFailureReason {
  if (error instanceof SecureStorageUnreadableError) return 'storageUnreadable';
  if (error instanceof KeyMissingError) return 'keyMissing';
  return 'unexpected';
}
