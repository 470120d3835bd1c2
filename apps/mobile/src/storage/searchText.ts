import { deburr } from 'es-toolkit';

import { straightenQuotes } from '@/crypto';

// Accents, Hebrew points, Arabic vowel marks and tatweel, and emoji variation selectors. Other
// combining marks, such as Indic vowel signs and Japanese dakuten, distinguish words and stay.
const IGNORED_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0640|\u0670|[\ufe0e-\ufe0f]/g;

/** The form in which both the stored text and the query are compared. */
export function foldSearchText(text: string): string {
  return straightenQuotes(deburr(text.normalize('NFKD').toLowerCase()))
    .replace(IGNORED_MARKS, '')
    .replaceAll('ς', 'σ')
    .replaceAll('ى', 'ي')
    .normalize('NFC');
}

export function splitSearchTerms(query: string): string[] {
  return foldSearchText(query)
    .split(/[\s\0]+/)
    .filter(Boolean);
}
