import type { PairingRole } from '@/crypto';

/** The result of a local match, stored before the relay confirms that the peer matched too. */
export interface ProvisionalPairing {
  roomId: string;
  peerDeviceId: string;
  role: PairingRole;
  fingerprint: string;
  sessionKey: Uint8Array;
}

export interface SealedPairing extends ProvisionalPairing {
  sealedAt: number;
}

export type PairingFailureReason = 'mismatch' | 'cancelled' | 'interrupted' | 'timeout';

export type JoinError =
  'codeUnknown' | 'codeExpired' | 'roomFull' | 'rateLimited' | 'offline' | 'unreachable';

/** Each `expiresAt` is by the phone's clock. */
export type PairingState =
  | { status: 'idle' }
  | { status: 'creatingCode' }
  | { status: 'waiting'; words: string[]; expiresAt: number }
  | { status: 'codeExpired' }
  | { status: 'enteringSecret' }
  | { status: 'waitingForPeerSecret'; expiresAt: number }
  | { status: 'comparing' }
  | { status: 'waitingForStorage' }
  | { status: 'failed'; reason: PairingFailureReason }
  | { status: 'succeeded'; pairing: SealedPairing }
  | { status: 'sealed'; pairing: SealedPairing };
