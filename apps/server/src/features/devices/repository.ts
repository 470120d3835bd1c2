import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../shared/database/client.js';
import { devices, roomMembers, rooms } from '../../shared/database/schema.js';

type Device = typeof devices.$inferSelect;

export interface AuthenticatedDevice {
  deviceId: string;
  /** Null unless the device's room is `paired`. */
  peerDeviceId: string | null;
}

export type DeviceLookup = (tokenHash: string) => Promise<AuthenticatedDevice | undefined>;

/** Returns false if `id` or `tokenHash` already belongs to another device. */
export async function upsertDevice(
  database: Database,
  device: Pick<Device, 'id' | 'tokenHash' | 'lastSeenAt'>,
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

/** Prepared, because it runs for every chunk and planning it costs more than executing it. */
export function prepareDeviceLookup(database: Database): DeviceLookup {
  const peers = alias(roomMembers, 'peers');
  const statement = database
    .select({ deviceId: devices.id, peerDeviceId: peers.deviceId })
    .from(devices)
    .leftJoin(roomMembers, eq(roomMembers.deviceId, devices.id))
    .leftJoin(rooms, and(eq(rooms.id, roomMembers.roomId), eq(rooms.state, 'paired')))
    .leftJoin(peers, and(eq(peers.roomId, rooms.id), ne(peers.deviceId, devices.id)))
    .where(eq(devices.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_device_by_token_hash');

  return async (tokenHash) => {
    const [device] = await statement.execute({ tokenHash });
    return device;
  };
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
