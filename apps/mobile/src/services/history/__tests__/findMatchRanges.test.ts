import { findMatchRanges } from '../findMatchRanges';

function findHighlights(text: string, query: string): string[] {
  return findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['every occurrence in any case', 'Tea? tea! TEA', 'tea', ['Tea', 'tea', 'TEA']],
  ['the words of a query in text order', 'ferry at noon', 'noon ferry', ['ferry', 'noon']],
  ['overlapping words as one range', 'sunflower', 'sunf flow', ['sunflow']],
  ['a composed accent', 'the café opens', 'cafe', ['café']],
  ['a combining accent', 'the cafe\u0301 opens', 'cafe', ['cafe\u0301']],
  ['a match after a character that folds to two', 'Straße 12', '12', ['12']],
  ['the whole of a character that matches in part', 'Straße', 'stras', ['Straß']],
  ['a match after a surrogate pair', '🎉 party', 'party', ['party']],
  ['an emoji with its variation selector', 'I ❤️ you', '\u2764', ['❤️']],
  ['part of a Chinese sentence', '我们明天去北京吧', '北京', ['北京']],
  ['an Arabic word with its vowel marks', 'قال مَرْحَبًا لي', 'مرحبا', ['مَرْحَبًا']],
  ['half-width kana with a separate voicing mark', 'ｶﾞｽ代', 'ガス', ['ｶﾞｽ']],
  ['decomposed Hangul', '한국 여행'.normalize('NFD'), '여행', ['여행'.normalize('NFD')]],
  ['regular expression syntax as text', 'abc a.*c', 'a.*c', ['a.*c']],
])('highlights %s', (_description, text, query, expected) => {
  expect(findHighlights(text, query)).toEqual(expected);
});

it.each([
  ['an absent word', 'coffee'],
  ['a blank query', ' \n'],
  ['a query of ignored marks', '\u0301\ufe0f'],
])('highlights nothing for %s', (_description, query) => {
  expect(findHighlights('tea at noon', query)).toEqual([]);
});
