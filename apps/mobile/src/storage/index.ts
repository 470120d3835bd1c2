export type { Attachment, StoredFile } from './attachment';
export { KeyMissingError, KeyStore } from './KeyStore';
export { LocalDatabase, type Repositories } from './LocalDatabase';
export type { Message, MessageChange, MessageRecord, NewMessage } from './message';
export type { PayloadCiphertext, NewOutboxEntry, OutboxEntry } from './OutboxRepository';
export {
  DISAPPEARING_SETTINGS,
  type DisappearingSetting,
  type UnpairRecord,
} from './PreferenceRepository';
export { foldSearchText, splitSearchTerms } from './searchText';
export {
  createSecureItems,
  SecureStorageUnreadableError,
  type AppearanceSetting,
  type ErasedDevice,
  type FinalEnvelope,
  type PasscodeRecord,
  type SecureItems,
  type StoreKeyRecord,
} from './secureItems';
export type { Transfer, TransferQueue } from './TransferRepository';
