import { millisecondsInSecond } from 'date-fns/constants';

import type { MediaError } from '@/services';
import { formatByteSize, formatMilliseconds, formatSeconds } from '@/shared/utils';

export function describeMediaError(
  kind: 'photo' | 'video',
  error: MediaError,
): { title: string; description: string } {
  switch (error.cause) {
    case 'empty':
      return { title: `This ${kind} is empty`, description: 'The file has nothing in it.' };
    case 'unreadable':
      return {
        title: `This ${kind} can't be read`,
        description: "The file is damaged, or in a format that this phone can't open.",
      };
    case 'storageFull':
      return {
        title: 'This phone is full',
        description: `Free up some space, then send this ${kind} again.`,
      };
    case 'tooLarge':
      return {
        title: `This ${kind} is too large`,
        description: `It is ${formatByteSize(error.sizeBytes)}, and the limit is ${formatByteSize(error.maxBytes)}.`,
      };
    case 'tooLong': {
      const duration = formatSeconds(Math.ceil(error.durationMs / millisecondsInSecond));
      const limit = formatMilliseconds(error.maxDurationMs);
      return {
        title: `This ${kind} is too long`,
        description: `It lasts ${duration}, and the limit is ${limit}. Trim it, then choose it again.`,
      };
    }
  }
}
