export type { Attachment, StoredFile } from './attachment';
export { KeyMissingError, KeyStore } from './KeyStore';
export { LocalDatabase, type Repositories } from './LocalDatabase';
export type { Message, MessageChange, NewMessage } from './MessageRepository';
export type { EncryptedPayload, NewOutboxEntry, OutboxEntry } from './OutboxRepository';
export type { Preferences, UnpairRecord } from './PreferenceRepository';
export {
  createSecureItems,
  SecureStorageUnreadableError,
  type ErasedDevice,
  type FinalEnvelope,
  type PasscodeRecord,
  type SecureItems,
  type StoreKeyRecord,
} from './secureItems';
export type { Transfer, TransferQueue } from './TransferRepository';
