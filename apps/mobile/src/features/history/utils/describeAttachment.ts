import type { MediaMessage } from '@/services';
import { formatMilliseconds } from '@/shared/utils';

const KIND_LABELS = { photo: 'Photo', video: 'Video', voice: 'Voice note' };

/** "Photo" or "Video · 0:38". */
export function describeAttachment({ kind, attachment: { durationMs } }: MediaMessage): string {
  if (durationMs === undefined) return KIND_LABELS[kind];
  return `${KIND_LABELS[kind]} · ${formatMilliseconds(durationMs)}`;
}
