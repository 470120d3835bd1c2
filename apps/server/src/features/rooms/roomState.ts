import type { RoomState } from '../../contract/rooms.js';
import { IN_PROGRESS_STATES, type Membership, type Room } from './repository.js';

export function isInProgress(room: Room): boolean {
  return IN_PROGRESS_STATES.includes(room.state);
}

/** Makes a timeout effective at `expiresAt`, before the expiry job has stored it. */
export function applyTimeout(room: Room, now: Date): Room {
  const hasTimedOut = isInProgress(room) && room.expiresAt <= now;
  return hasTimedOut ? { ...room, state: 'failed', failureReason: 'timeout' } : room;
}

export function toRoomState(membership: Membership | undefined): RoomState {
  if (!membership) return { state: 'none' };

  const { room, peer } = membership;
  return room.failureReason
    ? { state: room.state, roomId: room.id, reason: room.failureReason }
    : { state: room.state, roomId: room.id, peerDeviceId: peer?.deviceId };
}
