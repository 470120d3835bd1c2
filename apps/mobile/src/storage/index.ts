export { KeyMissingError, KeyStore } from './KeyStore';
export { LocalDatabase, type Repositories } from './LocalDatabase';
export type { Message, MessageChange, NewMessage } from './MessageRepository';
export type { EncryptedPayload, OutboxEntry } from './OutboxRepository';
export type { StoredPairing } from './PairingRepository';
export { createSecureItems, SecureStorageUnreadableError, type SecureItems } from './secureItems';
