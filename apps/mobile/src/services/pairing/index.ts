export {
  isPairingWord,
  MIN_SHARED_SECRET_LENGTH,
  normalizeSharedSecret,
  PAIRING_CODE_WORD_COUNT,
  PAIRING_WORDS,
} from '@/crypto';

export { PairingService } from './PairingService';
export { PAIRING_CODE_LIFETIME_MS } from './timeouts';
export type { JoinError, PairingState, SealedPairing } from './types';
