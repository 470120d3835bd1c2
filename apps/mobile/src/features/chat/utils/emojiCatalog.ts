import { emojisByCategory, type EmojisByCategory } from 'rn-emoji-keyboard';

export type EmojiEntry = EmojisByCategory['data'][number];
export type EmojiCategory = EmojisByCategory['title'];

export const EMOJI_CATEGORIES: { value: EmojiCategory; label: string }[] = [
  { value: 'smileys_emotion', label: 'Smileys' },
  { value: 'people_body', label: 'People' },
  { value: 'animals_nature', label: 'Nature' },
  { value: 'food_drink', label: 'Food' },
  { value: 'travel_places', label: 'Travel' },
  { value: 'activities', label: 'Activities' },
  { value: 'objects', label: 'Objects' },
  { value: 'symbols', label: 'Symbols' },
  { value: 'flags', label: 'Flags' },
];

export const SKIN_TONES = [
  { modifier: '', label: 'Default' },
  { modifier: '\u{1F3FB}', label: 'Light' },
  { modifier: '\u{1F3FC}', label: 'Medium-light' },
  { modifier: '\u{1F3FD}', label: 'Medium' },
  { modifier: '\u{1F3FE}', label: 'Medium-dark' },
  { modifier: '\u{1F3FF}', label: 'Dark' },
];

/** The first code point, and the second person of a couple. A modifier replaces U+FE0F. */
const MODIFIER_BASES = /(^.|[👨👩]$)\uFE0F?/gu;

export function listEmojis(category: EmojiCategory): EmojiEntry[] {
  return emojisByCategory.filter(({ title }) => title === category).flatMap(({ data }) => data);
}

/** Returns the entries in which every word of `query` starts a word of the name or a keyword. */
export function searchEmojis(query: string): EmojiEntry[] {
  const queryWords = query.trim().toLowerCase().split(/\s+/);
  return emojisByCategory
    .flatMap(({ data }) => data)
    .filter(({ emoji, name, keywords = [] }) => {
      const words = [emoji, name, ...keywords].join(' ').toLowerCase().split(/[ _]/);
      return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
    });
}

export function applySkinTone({ emoji, toneEnabled }: EmojiEntry, modifier: string): string {
  return toneEnabled && modifier !== '' ? emoji.replace(MODIFIER_BASES, `$1${modifier}`) : emoji;
}
