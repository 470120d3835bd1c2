import type { ConnectionRegistry } from '../../realtime/ConnectionRegistry.js';
import type { EventHandlers } from '../../realtime/EventDispatcher.js';
import { createEventRateLimit } from '../../realtime/eventRateLimit.js';
import type { Limits } from '../../shared/config/limits.js';
import type { Database } from '../../shared/database/client.js';
import { EventError } from '../../shared/utils/errors.js';
import { assertRoomMember } from '../rooms/membership.js';
import { findMembership } from '../rooms/repository.js';

export function createTypingHandlers(
  database: Database,
  connections: ConnectionRegistry,
  limits: Limits,
) {
  // A counter of its own, so that typing cannot delay a message.
  const enforceRateLimit = createEventRateLimit(limits.envelopesPerMinute);

  return {
    'typing:update': async ({ deviceId }, update) => {
      await enforceRateLimit(deviceId);
      const membership = await findMembership(database, deviceId);
      assertRoomMember(membership, update.roomId);
      const { room, peer } = membership;
      if (room.state !== 'paired' || !peer) throw new EventError('invalid_room_state');

      // The result is the same for a disconnected peer, so that it does not reveal presence.
      connections.deliverTypingUpdate(peer.deviceId, update);
      return { ok: true };
    },
  } satisfies Partial<EventHandlers>;
}
