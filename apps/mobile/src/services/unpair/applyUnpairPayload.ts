import type { Repositories, UnpairRecord } from '@/storage';

import { insertNotice, type NoticeCode } from '../payloads/notices';
import type { UnpairPayload } from '../payloads/payload';

/**
 * Each request or decline replaces the peer's earlier request. A resend can change their order, so
 * the highest revision wins.
 */
function replaceIncomingRequest(
  record: UnpairRecord,
  incomingRequestId: string | null,
  revision: number,
): UnpairRecord {
  if (revision <= record.peerRevision) return record;
  return { ...record, incomingRequestId, peerRevision: revision };
}

function getNextRecord(record: UnpairRecord, payload: UnpairPayload): UnpairRecord {
  const outgoingRequestId = record.outgoingRequest?.id;
  switch (payload.type) {
    case 'unpairRequest':
      return replaceIncomingRequest(record, payload.id, payload.revision);
    case 'unpairDecline':
      return {
        ...replaceIncomingRequest(record, null, payload.revision),
        outgoingRequest: payload.requestId === outgoingRequestId ? null : record.outgoingRequest,
      };
    case 'unpairConfirm':
      return {
        ...record,
        outcome: payload.requestId === outgoingRequestId ? 'confirmed' : 'endedByPeer',
      };
    case 'eraseNotice':
      return { ...record, outcome: 'endedByPeer' };
  }
}

function getNoticeCode(record: UnpairRecord, nextRecord: UnpairRecord): NoticeCode | null {
  if (record.outgoingRequest && !nextRecord.outgoingRequest) return 'unpairDeclined';
  if (record.incomingRequestId && !nextRecord.incomingRequestId) return 'unpairWithdrawn';
  return null;
}

export async function applyUnpairPayload(
  repositories: Repositories,
  payload: UnpairPayload,
): Promise<void> {
  const record = await repositories.preferences.get('unpair');
  const nextRecord = getNextRecord(record, payload);
  await repositories.preferences.set('unpair', nextRecord);
  const code = getNoticeCode(record, nextRecord);
  if (code) await insertNotice(repositories, payload, { code, isOutgoing: false });
}
