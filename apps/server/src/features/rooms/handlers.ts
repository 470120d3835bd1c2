import { getTableName } from 'drizzle-orm';
import type pg from 'pg';

import type { EventHandlers } from '../../realtime/EventDispatcher.js';
import { createEventRateLimit } from '../../realtime/eventRateLimit.js';
import type { Limits } from '../../shared/config/limits.js';
import { joinAttempts } from '../../shared/database/schema.js';
import type { PairingService } from './PairingService.js';
import type { RoomService } from './RoomService.js';

export function createRoomHandlers(
  rooms: RoomService,
  pairing: PairingService,
  pool: pg.Pool,
  limits: Limits,
) {
  const counterTable = { pool, tableName: getTableName(joinAttempts) };
  const enforceJoinLimit = createEventRateLimit(limits.joinsPerMinute, counterTable);

  return {
    'room:create': async ({ deviceId }, { codeHash }) => {
      // Counts as a join, because `room_full` reveals that a guessed code is in use.
      await enforceJoinLimit(deviceId);
      return { ok: true, ...(await rooms.createRoom(deviceId, codeHash)) };
    },
    'room:join': async ({ deviceId }, { codeHash }) => {
      await enforceJoinLimit(deviceId);
      return { ok: true, ...(await rooms.joinRoom(deviceId, codeHash)) };
    },
    'room:leave': async ({ deviceId }, { roomId, reason }) => {
      await pairing.leaveRoom(deviceId, roomId, reason);
      return { ok: true };
    },
    'pair:msg': async ({ deviceId }, message) => {
      await pairing.relayMessage(deviceId, message);
      return { ok: true };
    },
    'pair:commit': async ({ deviceId }, { roomId }) => {
      await pairing.commitPairing(deviceId, roomId);
      return { ok: true };
    },
  } satisfies Partial<EventHandlers>;
}
