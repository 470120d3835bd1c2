import { and, eq, inArray, isNotNull, lte, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../../shared/database/client.js';
import { roomMembers, rooms } from '../../shared/database/schema.js';

export type Room = typeof rooms.$inferSelect;
export type Member = typeof roomMembers.$inferSelect;

export interface Membership {
  room: Room;
  member: Member;
  peer: Member | null;
}

export const IN_PROGRESS_STATES: Room['state'][] = ['waiting', 'comparing'];

const peers = alias(roomMembers, 'peers');

function selectRoomIdByDevice(database: Database, deviceId: string) {
  return database
    .select({ id: roomMembers.roomId })
    .from(roomMembers)
    .where(eq(roomMembers.deviceId, deviceId));
}

export async function findMembership(
  database: Database,
  deviceId: string,
): Promise<Membership | undefined> {
  const [membership] = await database
    .select({ room: rooms, member: roomMembers, peer: peers })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .leftJoin(peers, and(eq(peers.roomId, rooms.id), ne(peers.deviceId, deviceId)))
    .where(eq(roomMembers.deviceId, deviceId));
  return membership;
}

export async function lockRoomByDevice(transaction: Database, deviceId: string): Promise<void> {
  await transaction
    .select({ id: rooms.id })
    .from(rooms)
    .where(inArray(rooms.id, selectRoomIdByDevice(transaction, deviceId)))
    .for('update');
}

/**
 * Locks the device's room and the room with `codeHash`, and returns the latter. Locking in id
 * order prevents a deadlock between two devices that join each other's room.
 */
export async function lockCurrentAndTargetRoom(
  transaction: Database,
  deviceId: string,
  codeHash: string,
): Promise<Room | undefined> {
  const roomIds = selectRoomIdByDevice(transaction, deviceId).union(
    transaction.select({ id: rooms.id }).from(rooms).where(eq(rooms.codeHash, codeHash)),
  );
  const lockedRooms = await transaction
    .select()
    .from(rooms)
    .where(inArray(rooms.id, roomIds))
    .orderBy(rooms.id)
    .for('update');
  return lockedRooms.find((room) => room.codeHash === codeHash);
}

export async function lockTimedOutRooms(
  transaction: Database,
  now: Date,
  limit: number,
): Promise<string[]> {
  const timedOutRooms = await transaction
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(inArray(rooms.state, IN_PROGRESS_STATES), lte(rooms.expiresAt, now)))
    .limit(limit)
    .for('update', { skipLocked: true });
  return timedOutRooms.map((room) => room.id);
}

export async function insertRoom(database: Database, room: Room): Promise<void> {
  await database.insert(rooms).values(room);
}

export async function updateRooms(
  database: Database,
  roomIds: string[],
  changes: Partial<Room>,
): Promise<void> {
  await database.update(rooms).set(changes).where(inArray(rooms.id, roomIds));
}

export async function deleteRoom(database: Database, roomId: string): Promise<void> {
  await database.delete(rooms).where(eq(rooms.id, roomId));
}

/** Returns the ids of the devices that were members of the deleted rooms. */
export async function deleteExpiredFailedRooms(database: Database, now: Date): Promise<string[]> {
  const isExpired = and(eq(rooms.state, 'failed'), lte(rooms.expiresAt, now));
  const deleted = database.$with('deleted').as(database.delete(rooms).where(isExpired).returning());
  const members = await database
    .with(deleted)
    .select({ deviceId: roomMembers.deviceId })
    .from(roomMembers)
    .innerJoin(deleted, eq(deleted.id, roomMembers.roomId));
  return members.map((member) => member.deviceId);
}

export async function clearCodeHashes(database: Database, cutoff: Date): Promise<void> {
  await database
    .update(rooms)
    .set({ codeHash: null })
    .where(and(isNotNull(rooms.codeHash), lte(rooms.createdAt, cutoff)));
}

/** Replaces the device's previous membership, if it has one. */
export async function upsertMember(
  database: Database,
  member: Omit<Member, 'hasCommitted'>,
): Promise<void> {
  await database
    .insert(roomMembers)
    .values(member)
    .onConflictDoUpdate({ target: roomMembers.deviceId, set: { ...member, hasCommitted: false } });
}

export async function markMemberCommitted(database: Database, deviceId: string): Promise<void> {
  await database
    .update(roomMembers)
    .set({ hasCommitted: true })
    .where(eq(roomMembers.deviceId, deviceId));
}

export async function listMemberIds(database: Database, roomIds: string[]): Promise<string[]> {
  const members = await database
    .select()
    .from(roomMembers)
    .where(inArray(roomMembers.roomId, roomIds));
  return members.map((member) => member.deviceId);
}
