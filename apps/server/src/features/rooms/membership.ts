import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { FailureReason } from '../../contract/rooms.js';
import { FAILED_ROOM_RETENTION_MS } from '../../shared/config/timeouts.js';
import type { Database } from '../../shared/database/client.js';
import { EventError } from '../../shared/utils/errors.js';
import { deletePairingMessages } from './pairingMessageRepository.js';
import * as repository from './repository.js';
import type { Member, Membership } from './repository.js';
import { applyTimeout, isInProgress } from './roomState.js';

/** Every change to a room or its members holds the lock on the room's row. */
export async function lockMembership(
  transaction: Database,
  deviceId: string,
  now: Date,
): Promise<Membership | undefined> {
  // Two statements, so that the read sees what the previous lock holder committed.
  await repository.lockRoomByDevice(transaction, deviceId);
  const membership = await repository.findMembership(transaction, deviceId);
  return membership && { ...membership, room: applyTimeout(membership.room, now) };
}

/** The authorization check of every event that names a `roomId`. */
export function assertRoomMember(
  membership: Membership | undefined,
  roomId: string,
): asserts membership is Membership {
  if (membership?.room.id !== roomId) throw new EventError('not_room_member');
}

export async function failRooms(
  transaction: Database,
  roomIds: string[],
  failureReason: FailureReason,
  now: Date,
): Promise<void> {
  const expiresAt = addMilliseconds(now, FAILED_ROOM_RETENTION_MS);
  await repository.updateRooms(transaction, roomIds, { state: 'failed', failureReason, expiresAt });
  await deletePairingMessages(transaction, roomIds);
}

export function getMemberIds({ member, peer }: Membership): string[] {
  return peer ? [member.deviceId, peer.deviceId] : [member.deviceId];
}

/**
 * Detaches a device from its unpaired room, if any, and adds it to `member.roomId`. Returns the
 * ids of the device and of its previous peer.
 */
export async function moveMember(
  transaction: Database,
  member: Omit<Member, 'hasCommitted'>,
  now: Date,
): Promise<string[]> {
  const previous = await lockMembership(transaction, member.deviceId, now);
  await repository.upsertMember(transaction, member);
  if (!previous) return [member.deviceId];

  if (isInProgress(previous.room)) {
    await failRooms(transaction, [previous.room.id], 'cancelled', now);
  } else if (previous.room.state === 'peerDeleted') {
    await repository.deleteRoom(transaction, previous.room.id);
  }
  return getMemberIds(previous);
}

/** Updates the room of a device that `transaction` is about to delete. */
export async function removeDeletedMember(
  transaction: Database,
  { room, peer }: Membership,
  now: Date,
): Promise<void> {
  if (!peer) {
    await repository.deleteRoom(transaction, room.id);
  } else if (room.state === 'paired') {
    await repository.updateRooms(transaction, [room.id], { state: 'peerDeleted' });
  } else if (isInProgress(room)) {
    await failRooms(transaction, [room.id], 'cancelled', now);
  }
}
