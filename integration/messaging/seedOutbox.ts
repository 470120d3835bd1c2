import { randomUUID } from 'node:crypto';

import { createPayloadHeader } from '@/services/payloads/payloadBuilders';

import type { TestClient } from '../support';

/**
 * Writes queued `texts` directly to the store of an offline client. Thousands of `sendText` calls
 * would block the event loop for seconds, because the fake database never waits for I/O.
 */
export function seedOutbox({ device }: TestClient, texts: string[]): void {
  const entries = texts.map((text) => ({
    envelopeId: randomUUID(),
    payload: { ...createPayloadHeader(device.clock), type: 'text', text },
  }));
  const entriesJson = JSON.stringify(entries);
  device.queryDatabase(
    `INSERT INTO messages (id, body, created_at, is_outgoing, kind, status)
     SELECT value ->> '$.payload.id', value ->> '$.payload.text', value ->> '$.payload.sentAt',
       true, 'text', 'queued'
     FROM json_each(?)`,
    [entriesJson],
  );
  device.queryDatabase(
    `INSERT INTO outbox (envelope_id, message_id, payload, event_name)
     SELECT value ->> '$.envelopeId', value ->> '$.payload.id', value ->> '$.payload', 'envelope:send'
     FROM json_each(?)`,
    [entriesJson],
  );
}
