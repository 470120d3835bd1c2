import { millisecondsInSecond } from 'date-fns/constants';
import { compact } from 'es-toolkit';

import type { MessageRecord } from '@/services';
import { formatSeconds } from '@/shared/utils';

const KIND_LABELS: Partial<Record<MessageRecord['kind'], string>> = {
  photo: 'Photo',
  video: 'Video',
  voice: 'Voice note',
  unsupported: 'Message',
};

/** A summary without line breaks, such as "Photo · Our view" or "Voice note · 0:24". */
export function describeMessage({ kind, body, attachment }: MessageRecord): string {
  const text = body?.replace(/\s+/g, ' ');
  const durationMs = attachment?.durationMs;
  const duration = durationMs !== undefined && formatSeconds(durationMs / millisecondsInSecond);
  return compact([KIND_LABELS[kind], text || duration]).join(' · ');
}
