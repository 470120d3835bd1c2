import createEmojiRegex from 'emoji-regex';

const LEADING_EMOJI = new RegExp(`^(?:${createEmojiRegex().source})`);

/** Returns the first emoji sequence or character of `name`, in upper case. */
export function getInitial(name: string): string {
  const [initial = ''] = LEADING_EMOJI.exec(name) ?? Array.from(name.normalize());
  return initial.toLocaleUpperCase();
}
