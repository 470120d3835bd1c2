import type { PairingRole } from '@/crypto';
import type { DisappearingSetting, Repositories } from '@/storage';

import { insertNotice, type NoticeCode } from '../payloads/notices';
import type { DisappearingPayload } from '../payloads/payload';

const HOUR_MS = 60 * 60_000;

export const DISAPPEARING_OPTIONS: Record<
  DisappearingSetting,
  { lifetimeMs: number | null; noticeCode: NoticeCode }
> = {
  off: { lifetimeMs: null, noticeCode: 'disappearingOff' },
  hour: { lifetimeMs: HOUR_MS, noticeCode: 'disappearingHour' },
  day: { lifetimeMs: 24 * HOUR_MS, noticeCode: 'disappearingDay' },
  week: { lifetimeMs: 7 * 24 * HOUR_MS, noticeCode: 'disappearingWeek' },
};

/** Applies either side's change. The highest revision wins, and a tie goes to the initiator. */
export async function applyDisappearingPayload(
  repositories: Repositories,
  payload: DisappearingPayload,
  { authorRole, isOutgoing }: { authorRole: PairingRole; isOutgoing: boolean },
): Promise<void> {
  const { setting, revision } = payload;
  const current = await repositories.preferences.get('disappearing');
  const winsTie = authorRole === 'initiator' && current.authorRole !== 'initiator';
  if (revision < current.revision || (revision === current.revision && !winsTie)) return;

  await repositories.preferences.set('disappearing', { setting, revision, authorRole });
  await insertNotice(repositories, payload, {
    code: DISAPPEARING_OPTIONS[setting].noticeCode,
    isOutgoing,
  });
}
