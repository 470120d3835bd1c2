import type { KeyPair } from '../primitives/x25519';
import type { RatchetState } from '../ratchet/types';
import type { PairingRole } from '../role';

export interface Argon2idParameters {
  memoryKib: number;
  iterations: number;
  parallelism: number;
}

/** Resolves to 32 bytes. Injected because Argon2id in JavaScript takes seconds on Hermes. */
export type Argon2idFunction = (
  password: Uint8Array,
  salt: Uint8Array,
  parameters: Argon2idParameters,
) => Promise<Uint8Array>;

/** An untrusted transport to the peer. It is responsible for buffering, ordering and resending. */
export interface HandshakeChannel {
  send(message: Uint8Array): void;
  /** Resolves to the peer's next message. A rejection cancels the handshake. */
  receive(): Promise<Uint8Array>;
}

export interface HandshakeOptions {
  role: PairingRole;
  roomId: string;
  codeWords: readonly string[];
  /** As typed; the handshake normalizes it. */
  sharedSecret: string;
  deviceId: string;
  peerDeviceId: string;
  deviceKeyPair: KeyPair;
  deriveArgon2id: Argon2idFunction;
  channel: HandshakeChannel;
}

export type HandshakeResult =
  | { isMatch: false }
  | {
      isMatch: true;
      peerPublicKey: Uint8Array;
      sessionKey: Uint8Array;
      /** Eight characters of Crockford base32, equal on both devices. */
      fingerprint: string;
      ratchetState: RatchetState;
    };
