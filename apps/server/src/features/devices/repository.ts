import { and, eq, lte } from 'drizzle-orm';

import type { Database } from '../../shared/database/client.js';
import { devices } from '../../shared/database/schema.js';

type Device = typeof devices.$inferSelect;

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
