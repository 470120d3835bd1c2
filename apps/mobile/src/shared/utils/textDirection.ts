const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;
/** A letter, a left-to-right mark or a right-to-left mark. */
const STRONG_CHARACTER = /[\p{L}\u200e\u200f]/u;

export type TextDirection = 'ltr' | 'rtl';

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_CHARACTER.test(text);
}

/** The first strong character decides, as in the Unicode bidirectional algorithm. */
export function findTextDirection(text: string): TextDirection | null {
  const match = STRONG_CHARACTER.exec(text);
  if (!match) return null;
  return hasRightToLeftText(match[0]) ? 'rtl' : 'ltr';
}
