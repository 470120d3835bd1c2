import { upperFirst } from 'es-toolkit';

import { describeAttachment } from '@/features/history';
import { isMediaMessage, type Message } from '@/services';

/** A summary without line breaks, such as "Photo · Our view" or "Voice note · 0:24". */
export function describeMessage(message: Message): string {
  // The body of an unsupported message is its raw payload.
  if (message.kind === 'unsupported') return 'Message';
  const text = (message.body ?? '').replace(/\s+/g, ' ');
  if (!isMediaMessage(message)) return text;
  return text === '' ? describeAttachment(message) : `${upperFirst(message.kind)} · ${text}`;
}
