export { MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH, normalizePasscode } from '@/crypto';
export type { BiometricType, MediaSource, PermissionStatus } from '@/platform';
export type { ConnectionStatus } from '@/relay';
export type {
  AppearanceSetting,
  Attachment,
  DisappearingSetting,
  Message,
  MessageRecord,
  StoredFile,
} from '@/storage';

export { AppService } from './app/AppService';
export type { AppState, EraseReason, LaunchFailureReason } from './app/appState';
export type { Conversation } from './app/Conversation';
export type { Session } from './app/Session';
export type { TransferProgress } from './attachments/TransferWorker';
export { hasContent } from './changes/applyChanges';
export { findMatchRanges, type TextRange } from './history/findMatchRanges';
export type { LockService, PasscodeResult } from './lock/LockService';
export { MAX_PASSCODE_ATTEMPTS, type LockSettings } from './lock/lockSettings';
export type { MediaError } from './media/mediaError';
export type { MediaPermission, SelectedItem } from './media/MediaSelection';
export { isSendableItem } from './media/MediaSender';
export type { RecordingStartResult, VoiceRecorderState } from './media/VoiceRecorder';
export type { Timeline, TimelineState } from './messaging/Timeline';
export * from './pairing';
export { MEDIA_LIMITS } from './payloads/mediaLimits';
export { isMediaMessage, type MediaMessage } from './payloads/mediaMessage';
export type { NoticeCode } from './payloads/notices';
export { countCharacters, MAX_TEXT_LENGTH, TextTooLongError } from './payloads/text';
export { MAX_NICKNAME_LENGTH } from './settings/ConversationSettings';
export type { UnpairService } from './unpair/UnpairService';
export { canEraseAlone, type UnpairState } from './unpair/unpairState';
