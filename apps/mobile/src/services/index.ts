export { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH, normalizePasscode } from '@/crypto';
export type { BiometricType, PermissionStatus } from '@/platform';
export type { ConnectionStatus } from '@/relay';
export type { Message } from '@/storage';

export { AppService } from './app/AppService';
export type { AppState, EraseReason, LaunchFailureReason } from './app/appState';
export type { Session } from './app/Session';
export type { LockService, PasscodeResult } from './lock/LockService';
export { MAX_PASSCODE_ATTEMPTS, type LockSettings } from './lock/lockSettings';
export type { NoticeCode } from './messaging/notices';
export type { Conversation } from './messaging/Conversation';
export { countCharacters, MAX_TEXT_LENGTH, TextTooLongError } from './messaging/text';
export type { Timeline, TimelineState } from './messaging/Timeline';
export * from './pairing';
export type { UnpairService } from './unpair/UnpairService';
export { canEraseAlone, type UnpairState } from './unpair/unpairState';
