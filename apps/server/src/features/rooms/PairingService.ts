import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { FailureReason, PairingMessage } from '../../contract/rooms.js';
import type { ConnectionRegistry } from '../../realtime/ConnectionRegistry.js';
import { COMPARISON_IDLE_TIMEOUT_MS } from '../../shared/config/timeouts.js';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../shared/database/client.js';
import type { Clock } from '../../shared/utils/clock.js';
import { EventError } from '../../shared/utils/errors.js';
import { assertRoomMember, failRooms, getMemberIds, lockMembership } from './membership.js';
import { deletePairingMessages, insertPairingMessage } from './pairingMessageRepository.js';
import { markMemberCommitted, updateRooms, type Membership } from './repository.js';
import { isInProgress } from './roomState.js';

/** Relays the opaque steps of a secret comparison, and records whether it succeeded. */
export class PairingService {
  constructor(
    private readonly database: PooledDatabase,
    private readonly connections: ConnectionRegistry,
    private readonly clock: Clock,
  ) {}

  async relayMessage(deviceId: string, message: PairingMessage): Promise<void> {
    const previous = await this.changeRoom(
      deviceId,
      message.roomId,
      async (transaction, { room, member }) => {
        // A client resends its steps after a reconnect, possibly once the room is paired.
        if (room.state === 'paired') return;
        if (room.state !== 'comparing') throw new EventError('invalid_room_state');

        const isNewStep = await insertPairingMessage(transaction, member, message);
        if (isNewStep) await this.resetIdleTimeout(transaction, room.id);
      },
    );

    if (previous.room.state === 'comparing' && previous.peer) {
      this.connections.deliverPairingMessage(previous.peer.deviceId, message);
    }
  }

  async commitPairing(deviceId: string, roomId: string): Promise<void> {
    const previous = await this.changeRoom(
      deviceId,
      roomId,
      async (transaction, { room, member, peer }) => {
        if (room.state === 'paired') return;
        if (room.state !== 'comparing') throw new EventError('invalid_room_state');
        if (member.hasCommitted) return;

        await markMemberCommitted(transaction, deviceId);
        if (peer?.hasCommitted) {
          await updateRooms(transaction, [roomId], { state: 'paired' });
          await deletePairingMessages(transaction, [roomId]);
        } else {
          await this.resetIdleTimeout(transaction, roomId);
        }
      },
    );

    this.connections.syncRoomState(getMemberIds(previous));
  }

  async leaveRoom(deviceId: string, roomId: string, reason: FailureReason): Promise<void> {
    const previous = await this.changeRoom(deviceId, roomId, async (transaction, { room }) => {
      if (room.state === 'failed') return;
      if (!isInProgress(room)) throw new EventError('invalid_room_state');

      await failRooms(transaction, [roomId], reason, this.clock.now());
    });

    this.connections.syncRoomState(getMemberIds(previous));
  }

  /** Runs `change` for a member, under the room's lock. Returns the membership before `change`. */
  private changeRoom(
    deviceId: string,
    roomId: string,
    change: (transaction: Database, membership: Membership) => Promise<void>,
  ): Promise<Membership> {
    return runTransaction(this.database, async (transaction) => {
      const membership = await lockMembership(transaction, deviceId, this.clock.now());
      assertRoomMember(membership, roomId);
      await change(transaction, membership);
      return membership;
    });
  }

  private async resetIdleTimeout(transaction: Database, roomId: string): Promise<void> {
    const expiresAt = addMilliseconds(this.clock.now(), COMPARISON_IDLE_TIMEOUT_MS);
    await updateRooms(transaction, [roomId], { expiresAt });
  }
}
