import { computeHkdf } from './primitives/kdf';
import { decryptSecretbox, encryptSecretbox, generateNonce } from './primitives/secretbox';
import { getPeerRole, type PairingRole } from './role';

/** `role` is always this device's own. */
interface TypingKeys {
  sessionKey: Uint8Array;
  role: PairingRole;
}

interface EncryptedUpdate {
  ciphertext: Uint8Array;
  nonce: Uint8Array;
}

// Typing updates can be lost, so they use one fixed key per direction instead of the ratchet.
function deriveTypingKey(sessionKey: Uint8Array, senderRole: PairingRole): Uint8Array {
  return computeHkdf(`typing/${senderRole}`, [sessionKey]);
}

export function encryptTypingUpdate(
  { sessionKey, role }: TypingKeys,
  plaintext: Uint8Array,
): EncryptedUpdate {
  const nonce = generateNonce();
  return {
    ciphertext: encryptSecretbox(deriveTypingKey(sessionKey, role), nonce, plaintext),
    nonce,
  };
}

export function decryptTypingUpdate(
  { sessionKey, role }: TypingKeys,
  { ciphertext, nonce }: EncryptedUpdate,
): Uint8Array {
  return decryptSecretbox(deriveTypingKey(sessionKey, getPeerRole(role)), nonce, ciphertext);
}
