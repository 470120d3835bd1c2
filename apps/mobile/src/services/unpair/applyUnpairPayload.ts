import type { Repositories, UnpairRecord } from '@/storage';

import { insertNotice, type NoticeCode } from '../payloads/notices';
import type { UnpairPayload } from '../payloads/payload';

interface Transition {
  changes: Partial<UnpairRecord>;
  notice?: NoticeCode;
}

function getTransition(record: UnpairRecord, payload: UnpairPayload): Transition {
  switch (payload.type) {
    case 'unpairRequest':
      return { changes: { incomingRequestId: payload.id } };
    case 'unpairDecline':
      if (payload.requestId === record.outgoingRequest?.id) {
        return {
          changes: { outgoingRequest: null, incomingRequestId: null },
          notice: 'unpairDeclined',
        };
      }
      if (payload.requestId === record.incomingRequestId) {
        return { changes: { incomingRequestId: null }, notice: 'unpairWithdrawn' };
      }
      return { changes: {} };
    case 'unpairConfirm': {
      const isPendingRequest = payload.requestId === record.outgoingRequest?.id;
      return { changes: { outcome: isPendingRequest ? 'confirmed' : 'endedByPeer' } };
    }
    case 'eraseNotice':
      return { changes: { outcome: 'endedByPeer' } };
  }
}

export async function applyUnpairPayload(
  repositories: Repositories,
  payload: UnpairPayload,
): Promise<void> {
  const record = await repositories.preferences.get('unpair');
  const { changes, notice } = getTransition(record, payload);
  await repositories.preferences.set('unpair', { ...record, ...changes });
  if (notice) await insertNotice(repositories, payload, { code: notice, isOutgoing: false });
}
