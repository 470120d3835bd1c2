export { buildChunkNonce, deriveFileKey } from './attachment';
export { decryptEnvelope, encryptEnvelope } from './envelope/envelope';
export { AuthenticationError, MalformedDataError } from './errors';
export { runHandshake } from './pairing/handshake';
export {
  generatePairingCode,
  hashPairingCode,
  isPairingWord,
  PAIRING_CODE_WORD_COUNT,
  PAIRING_WORDS,
} from './pairing/pairingCode';
export { MIN_SHARED_SECRET_LENGTH, normalizeSharedSecret } from './pairing/sharedSecret';
export type { Argon2idFunction, HandshakeChannel } from './pairing/types';
export {
  derivePasscodeKey,
  generatePasscodeDerivation,
  MAX_PASSCODE_LENGTH,
  MIN_PASSCODE_LENGTH,
  normalizePasscode,
} from './passcode';
export { decryptWithKey, encryptWithKey, generateSymmetricKey } from './primitives/secretbox';
export { generateKeyPair, type KeyPair } from './primitives/x25519';
export { parseRatchetState, serializeRatchetState } from './ratchet/serialization';
export type { RatchetState } from './ratchet/types';
export { getPeerRole, type PairingRole } from './role';
export { straightenQuotes } from './straightenQuotes';
export { decryptTypingUpdate, encryptTypingUpdate } from './typing';
