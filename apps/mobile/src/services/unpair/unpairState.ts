import type { RoomState } from '@/relay';
import type { UnpairRecord } from '@/storage';

const ONE_SIDED_ERASE_DELAY_MS = 7 * 24 * 60 * 60_000;

/**
 * `endedByPeer` comes from an authenticated payload and is final. `peerDeleted` is only the
 * relay's claim, and ends when the relay reports the room as paired again.
 */
export type UnpairState =
  | { status: 'sealed' }
  | { status: 'pending'; requestedAt: number; eraseAllowedAt: number }
  | { status: 'incoming' }
  | { status: 'endedByPeer' }
  | { status: 'peerDeleted' };

export function getUnpairState(record: UnpairRecord, room: RoomState | null): UnpairState {
  if (record.outcome === 'endedByPeer') return { status: 'endedByPeer' };
  if (room?.state === 'peerDeleted' || room?.state === 'none') return { status: 'peerDeleted' };
  if (record.incomingRequestId) return { status: 'incoming' };
  if (!record.outgoingRequest) return { status: 'sealed' };

  const { requestedAt } = record.outgoingRequest;
  return { status: 'pending', requestedAt, eraseAllowedAt: requestedAt + ONE_SIDED_ERASE_DELAY_MS };
}

export function canEraseAlone(state: UnpairState, now: number): boolean {
  if (state.status === 'pending') return now >= state.eraseAllowedAt;
  return state.status === 'endedByPeer' || state.status === 'peerDeleted';
}
