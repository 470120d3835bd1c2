import type { Clock, PlatformAdapters } from '@/platform';
import type { AttachmentApi, RelayConnection } from '@/relay';
import type { LocalDatabase } from '@/storage';

import type { SealedPairing } from '../pairing';

/** The dependencies that the parts of a conversation share. */
export interface ConversationContext {
  pairing: SealedPairing;
  database: LocalDatabase;
  relay: RelayConnection;
  attachmentApi: AttachmentApi;
  adapters: PlatformAdapters;
  clock: Clock;
  /** Aborts when the session closes. */
  stopSignal: AbortSignal;
}
