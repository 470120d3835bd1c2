import { and, eq, lte, sql } from 'drizzle-orm';

import type { Database } from '../../shared/database/client.js';
import { devices } from '../../shared/database/schema.js';

type Device = typeof devices.$inferSelect;

export type AuthenticatedDevice = {
  deviceId: string;
  /** Null unless the device's room is `paired`. */
  peerDeviceId: string | null;
};

/** Returns false if `id` or `tokenHash` already belongs to another device. */
export async function upsertDevice(
  database: Database,
  device: Omit<Device, 'pushToken'>,
): Promise<boolean> {
  await database.insert(devices).values(device).onConflictDoNothing();
  const { rowCount } = await database
    .update(devices)
    .set({ lastSeenAt: device.lastSeenAt })
    .where(and(eq(devices.id, device.id), eq(devices.tokenHash, device.tokenHash)));
  return rowCount === 1;
}

export async function findDevice(
  database: Database,
  deviceId: string,
): Promise<Device | undefined> {
  const [device] = await database.select().from(devices).where(eq(devices.id, deviceId));
  return device;
}

export async function findDeviceByTokenHash(
  database: Database,
  tokenHash: string,
): Promise<AuthenticatedDevice | undefined> {
  const { rows } = await database.execute<AuthenticatedDevice>(sql`
    select devices.id as "deviceId", peer.device_id as "peerDeviceId"
    from devices
    left join room_members member on member.device_id = devices.id
    left join rooms on rooms.id = member.room_id and rooms.state = 'paired'
    left join room_members peer on peer.room_id = rooms.id and peer.role <> member.role
    where devices.token_hash = ${tokenHash}
  `);
  return rows[0];
}

/** Returns the id of the device that has `tokenHash`, if there is one. */
export async function updateLastSeen(
  database: Database,
  tokenHash: string,
  lastSeenAt: Date,
): Promise<string | undefined> {
  const [device] = await database
    .update(devices)
    .set({ lastSeenAt })
    .where(eq(devices.tokenHash, tokenHash))
    .returning({ id: devices.id });
  return device?.id;
}

export function listInactiveDevices(
  database: Database,
  cutoff: Date,
  limit: number,
): Promise<Device[]> {
  return database.select().from(devices).where(lte(devices.lastSeenAt, cutoff)).limit(limit);
}

/** Blocks the insertion of rows that reference the device until `transaction` ends. */
export async function lockDevice(transaction: Database, deviceId: string): Promise<void> {
  await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.id, deviceId))
    .for('update');
}

export async function deleteDevice(database: Database, deviceId: string): Promise<void> {
  await database.delete(devices).where(eq(devices.id, deviceId));
}
