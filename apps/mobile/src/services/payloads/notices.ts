import type { Repositories } from '@/storage';

import type { PayloadHeader } from './payload';

/** The `body` of a message of kind `notice`. */
export type NoticeCode =
  | 'unpairDeclined'
  | 'unpairWithdrawn'
  | 'disappearingOff'
  | 'disappearingHour'
  | 'disappearingDay'
  | 'disappearingWeek';

/** Adds a line to the history about the action that a payload carries. It is never unread. */
export async function insertNotice(
  { messages }: Repositories,
  { id, sentAt }: PayloadHeader,
  { code, isOutgoing }: { code: NoticeCode; isOutgoing: boolean },
): Promise<void> {
  await messages.insert({
    id,
    isOutgoing,
    kind: 'notice',
    body: code,
    status: 'delivered',
    createdAt: sentAt,
    readAt: sentAt,
  });
}
