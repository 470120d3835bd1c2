import { eq, sql } from 'drizzle-orm';
import type pg from 'pg';

import type { RoomState } from '../contract/rooms.js';
import type { Database } from '../shared/database/client.js';
import { devices } from '../shared/database/schema.js';

export interface ConnectionKey {
  deviceId: string;
  connectionId: string;
}

/** What the database holds for a device, in enough detail to detect a missed delivery. */
export interface DeviceSummary {
  deviceId: string;
  connectionId: string | null;
  roomId: string | null;
  roomState: RoomState['state'];
  pairingMessageCount: number;
  /** Of the newest pending envelope; 0 if there is none. */
  envelopeSequence: number;
  receiptCount: number;
}

export async function storeConnectionId(
  database: Database,
  { deviceId, connectionId }: ConnectionKey,
): Promise<void> {
  await database.update(devices).set({ connectionId }).where(eq(devices.id, deviceId));
}

/** Has no effect on a device that has opened another connection in the meantime. */
export async function clearConnectionIds(batchPool: pg.Pool, keys: ConnectionKey[]): Promise<void> {
  await batchPool.query({
    name: 'clear_connection_ids',
    text: `
      update devices set connection_id = null where id = any(array(
        select id from devices where id = any($1) and connection_id = any($2)
        order by id for no key update
      ))`,
    values: [keys.map((key) => key.deviceId), keys.map((key) => key.connectionId)],
  });
}

/** Keyed by device id; a deleted device is omitted. */
export async function listDeviceSummaries(
  batchPool: pg.Pool,
  deviceIds: string[],
): Promise<Map<string, DeviceSummary>> {
  const { rows } = await batchPool.query<DeviceSummary>({
    name: 'list_device_summaries',
    text: `
      select devices.id as "deviceId", connection_id as "connectionId", rooms.id as "roomId",
        coalesce(rooms.state::text, 'none') as "roomState",
        (select count(*)::int from pairing_messages
          where room_id = rooms.id and sender_role <> room_members.role) as "pairingMessageCount",
        (select coalesce(max(sequence), 0)::float8 from envelopes
          where recipient_device_id = devices.id and sequence > 0) as "envelopeSequence",
        (select count(*)::int from receipts where sender_device_id = devices.id) as "receiptCount"
      from devices
      left join room_members on room_members.device_id = devices.id
      left join rooms on rooms.id = room_members.room_id
      where devices.id = any($1)`,
    values: [deviceIds],
  });
  return new Map(rows.map((row) => [row.deviceId, row]));
}

/** Keeps other processes from expiring a connected device. Writes a row once in 30 days. */
export async function refreshLastSeen(
  database: Database,
  deviceIds: string[],
  now: Date,
): Promise<void> {
  await database.execute(sql`
    update devices set last_seen_at = ${now} where id in (
      select id from devices
      where id = any(${sql.param(deviceIds)}) and last_seen_at + interval '30 days' <= ${now}
      for no key update skip locked
    )
  `);
}
