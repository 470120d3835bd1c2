import { randomUUID } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { RoomPeer } from '../../contract/rooms.js';
import type { ConnectionRegistry } from '../../realtime/ConnectionRegistry.js';
import {
  CODE_HASH_RETENTION_MS,
  FIRST_STEP_TIMEOUT_MS,
  JOIN_TIMEOUT_MS,
} from '../../shared/config/timeouts.js';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../shared/database/client.js';
import type { Clock } from '../../shared/utils/clock.js';
import { EventError } from '../../shared/utils/errors.js';
import { failRooms, moveMember } from './membership.js';
import * as repository from './repository.js';
import type { Room } from './repository.js';
import { applyTimeout } from './roomState.js';

const EXPIRY_BATCH_SIZE = 1_000;

interface CreatedRoom {
  roomId: string;
  codeHash: string;
  expiresAt: string;
  serverTime: string;
}

/** Creates, joins and expires rooms. PairingService handles what members do in a room. */
export class RoomService {
  constructor(
    private readonly database: PooledDatabase,
    private readonly connections: ConnectionRegistry,
    private readonly clock: Clock,
  ) {}

  async createRoom(deviceId: string, codeHash: string): Promise<CreatedRoom> {
    const now = this.clock.now();
    const { room, affectedDeviceIds } = await runTransaction(this.database, async (transaction) => {
      const target = await lockTarget(transaction, deviceId, codeHash, now);
      if (target?.role === 'initiator') return { room: target.room, affectedDeviceIds: [deviceId] };
      if (target) throw new EventError('room_full');

      const newRoom = buildWaitingRoom(codeHash, now);
      await repository.insertRoom(transaction, newRoom);
      const member = { deviceId, roomId: newRoom.id, role: 'initiator' } as const;
      return { room: newRoom, affectedDeviceIds: await moveMember(transaction, member, now) };
    });

    this.connections.syncRoomState(affectedDeviceIds);
    return {
      roomId: room.id,
      codeHash,
      expiresAt: room.expiresAt.toISOString(),
      serverTime: now.toISOString(),
    };
  }

  async joinRoom(deviceId: string, codeHash: string): Promise<RoomPeer> {
    const now = this.clock.now();
    const { affectedDeviceIds, ...roomPeer } = await runTransaction(
      this.database,
      async (transaction) => {
        const target = await lockTarget(transaction, deviceId, codeHash, now);
        if (!target) throw new EventError('code_unknown');

        const { room, role, peerDeviceId } = target;
        if (role === 'initiator' || !peerDeviceId) throw new EventError('invalid_room_state');
        if (role === 'joiner') {
          return { roomId: room.id, peerDeviceId, affectedDeviceIds: [deviceId] };
        }
        if (room.state !== 'waiting') throw new EventError('room_full');

        const expiresAt = addMilliseconds(now, FIRST_STEP_TIMEOUT_MS);
        await repository.updateRooms(transaction, [room.id], { state: 'comparing', expiresAt });
        const member = { deviceId, roomId: room.id, role: 'joiner' } as const;
        return {
          roomId: room.id,
          peerDeviceId,
          affectedDeviceIds: await moveMember(transaction, member, now),
        };
      },
    );

    this.connections.syncRoomState([...affectedDeviceIds, roomPeer.peerDeviceId]);
    return roomPeer;
  }

  async expireRooms(): Promise<void> {
    const now = this.clock.now();
    const affectedDeviceIds = await runTransaction(this.database, async (transaction) => {
      const roomIds = await repository.lockTimedOutRooms(transaction, now, EXPIRY_BATCH_SIZE);
      if (roomIds.length === 0) return [];

      await failRooms(transaction, roomIds, 'timeout', now);
      return repository.listMemberIds(transaction, roomIds);
    });
    this.connections.syncRoomState(affectedDeviceIds);

    const detachedDeviceIds = await repository.deleteExpiredFailedRooms(this.database, now);
    this.connections.syncRoomState(detachedDeviceIds);

    await repository.clearCodeHashes(this.database, subMilliseconds(now, CODE_HASH_RETENTION_MS));
  }
}

/**
 * Locks the room with `codeHash`, and rejects a code that a failed attempt has consumed. `role` is
 * set if the device is already a member, which identifies a repeated request.
 */
async function lockTarget(transaction: Database, deviceId: string, codeHash: string, now: Date) {
  const room = await repository.lockCurrentAndTargetRoom(transaction, deviceId, codeHash);
  const current = await repository.findMembership(transaction, deviceId);
  if (current?.room.state === 'paired') throw new EventError('invalid_room_state');
  if (!room) return undefined;
  if (applyTimeout(room, now).state === 'failed') throw new EventError('code_expired');
  if (room.state === 'paired' || room.state === 'peerDeleted') throw new EventError('room_full');

  const memberIds = await repository.listMemberIds(transaction, [room.id]);
  return {
    room,
    role: current?.room.id === room.id ? current.member.role : undefined,
    peerDeviceId: memberIds.find((memberId) => memberId !== deviceId),
  };
}

function buildWaitingRoom(codeHash: string, now: Date): Room {
  return {
    id: randomUUID(),
    codeHash,
    state: 'waiting',
    failureReason: null,
    createdAt: now,
    expiresAt: addMilliseconds(now, JOIN_TIMEOUT_MS),
  };
}
