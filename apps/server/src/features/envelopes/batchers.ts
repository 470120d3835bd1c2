import type pg from 'pg';

import type { Limits } from '../../shared/config/limits.js';
import { WriteBatcher } from '../../shared/database/WriteBatcher.js';
import { insertEnvelopes } from './insertEnvelopes.js';
import {
  acknowledgeEnvelopes,
  deleteReceipts,
  type Acknowledgement,
  type ReceiptKey,
} from './receiptRepository.js';
import type { NewEnvelope } from './repository.js';

export type EnvelopeBatchers = ReturnType<typeof createEnvelopeBatchers>;

/**
 * The three writes of an envelope's cycle. EventDispatcher runs one event per device at a time, so
 * a batch has at most one write per device, and a device's writes commit in order.
 */
export function createEnvelopeBatchers(batchPool: pg.Pool, limits: Limits) {
  return {
    insertions: new WriteBatcher((envelopes: NewEnvelope[]) =>
      insertEnvelopes(batchPool, envelopes, limits),
    ),
    acknowledgements: new WriteBatcher((acknowledgements: Acknowledgement[]) =>
      acknowledgeEnvelopes(batchPool, acknowledgements),
    ),
    receiptDeletions: new WriteBatcher((keys: ReceiptKey[]) => deleteReceipts(batchPool, keys)),
  };
}
