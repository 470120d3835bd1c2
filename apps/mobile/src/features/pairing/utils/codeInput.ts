import { isPairingWord, PAIRING_CODE_WORD_COUNT, PAIRING_WORDS } from '@/services';

const MAX_SUGGESTION_COUNT = 4;
const WORD_PATTERN = /\p{L}+/gu;
const TRAILING_SEPARATOR_PATTERN = /[\s,.;-]$/;

type CodeInputResult =
  { ok: true; words: string[]; focusIndex: number } | { ok: false; error: 'tooManyWords' };

/** Extracts lowercase words; numbering, punctuation and white space are separators. */
export function parseCodeWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

export function isCompleteCode(words: string[]): boolean {
  return words.length === PAIRING_CODE_WORD_COUNT && words.every(isPairingWord);
}

export function findWordSuggestions(prefix: string): string[] {
  if (prefix === '' || isPairingWord(prefix)) return [];
  return PAIRING_WORDS.filter((word) => word.startsWith(prefix)).slice(0, MAX_SUGGESTION_COUNT);
}

/** The focused field is not invalid while its text is still the prefix of a listed word. */
export function isInvalidWord(word: string, isFocused: boolean): boolean {
  if (word === '' || isPairingWord(word)) return false;
  return !isFocused || findWordSuggestions(word).length === 0;
}

/** Returns all field values and the field to focus after field `index` changed to `text`. */
export function applyCodeInput(words: string[], index: number, text: string): CodeInputResult {
  const inputWords = parseFieldText(text, words[index] ?? '');
  const startIndex = inputWords.length === PAIRING_CODE_WORD_COUNT ? 0 : index;
  if (startIndex + inputWords.length > PAIRING_CODE_WORD_COUNT) {
    return { ok: false, error: 'tooManyWords' };
  }

  const leadingWords = inputWords.slice(0, -1);
  const lastWord = inputWords.at(-1) ?? '';
  const lastIndex = startIndex + leadingWords.length;
  // A separator in an empty field follows a word that has already advanced the focus.
  const isTerminated = lastWord !== '' && TRAILING_SEPARATOR_PATTERN.test(text);
  const nextWords = [
    ...words.slice(0, startIndex),
    ...leadingWords,
    isTerminated ? completeUniquePrefix(lastWord) : lastWord,
    ...words.slice(lastIndex + 1),
  ];

  // No listed word is a prefix of another, so a listed word needs no separator.
  const shouldAdvance = isTerminated || isPairingWord(lastWord);
  const focusIndex = shouldAdvance ? findNextIncompleteIndex(nextWords, lastIndex) : lastIndex;
  return { ok: true, words: nextWords, focusIndex };
}

/** Drops `previousText` when a complete code was pasted next to it. */
function parseFieldText(text: string, previousText: string): string[] {
  const insertedWords = parseCodeWords(text.replace(previousText, ''));
  return isCompleteCode(insertedWords) ? insertedWords : parseCodeWords(text);
}

function completeUniquePrefix(prefix: string): string {
  const [firstMatch, secondMatch] = findWordSuggestions(prefix);
  return firstMatch && !secondMatch ? firstMatch : prefix;
}

function findNextIncompleteIndex(words: string[], currentIndex: number): number {
  const nextIndex = words.findIndex((word, index) => index > currentIndex && !isPairingWord(word));
  return nextIndex === -1 ? currentIndex : nextIndex;
}
