import type { AppStateMonitor, Clock } from '@/platform';
import type { RelayConnection } from '@/relay';
import type { LocalDatabase } from '@/storage';

import type { SealedPairing } from '../pairing';

/** The dependencies that the parts of a conversation share. */
export interface ConversationContext {
  pairing: SealedPairing;
  database: LocalDatabase;
  relay: RelayConnection;
  clock: Clock;
  appStateMonitor: AppStateMonitor;
}
