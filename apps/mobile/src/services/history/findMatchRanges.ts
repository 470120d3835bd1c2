import { memoize } from 'es-toolkit';

import { foldSearchText, splitSearchTerms } from '@/storage';

import { mergeRanges } from '../shared/mergeRanges';

export interface TextRange {
  start: number;
  end: number;
}

/** A code point and the Hangul jamo or kana voicing marks that folding composes with it. */
const CHARACTER_PATTERN = /[^](?:[\u1160-\u11ff]|\u3099|\u309a|\uff9e|\uff9f)*/gu;

const foldCharacter = memoize(foldSearchText);

/** Folding changes lengths, so each folded code unit records where its character starts in `text`. */
function foldWithOffsets(text: string): { foldedText: string; offsets: number[] } {
  let foldedText = '';
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    foldedText += foldCharacter(character);
    while (offsets.length < foldedText.length) offsets.push(offset);
    offset += character.length;
  }
  return { foldedText, offsets };
}

/** The sorted, disjoint UTF-16 ranges of `text` that match a word of `query`. */
export function findMatchRanges(text: string, query: string): TextRange[] {
  const { foldedText, offsets } = foldWithOffsets(text);
  const ranges: TextRange[] = [];
  for (const term of splitSearchTerms(query)) {
    let startIndex = foldedText.indexOf(term);
    while (startIndex !== -1) {
      // The range ends where the next character starts, so it covers ignored marks as well.
      let endIndex = startIndex + term.length;
      while (offsets[endIndex] === offsets[endIndex - 1]) endIndex++;
      ranges.push({ start: offsets[startIndex] ?? 0, end: offsets[endIndex] ?? text.length });
      startIndex = foldedText.indexOf(term, endIndex);
    }
  }
  return mergeRanges(ranges);
}
