import createEmojiRegex from 'emoji-regex';

import type { Message } from '@/services';

const MAX_EMOJI_COUNT = 3;
// Some keyboards append U+FE0F to an emoji that does not need it.
const EMOJI_ONLY_TEXT = new RegExp(
  `^(?:(?:${createEmojiRegex().source})\\uFE0F?\\s*){1,${MAX_EMOJI_COUNT}}$`,
);

/** True for a text of one to three emoji. A reply keeps its bubble, which contains the quote. */
export function isEmojiOnlyMessage({ kind, body, replyToId }: Message): boolean {
  return kind === 'text' && !replyToId && EMOJI_ONLY_TEXT.test(body ?? '');
}
