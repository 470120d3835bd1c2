export const MAX_TEXT_LENGTH = 10_000;

export class TextTooLongError extends Error {
  constructor(readonly characterCount: number) {
    super(`text length ${characterCount} exceeds MAX_TEXT_LENGTH ${MAX_TEXT_LENGTH}`);
  }
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the text as it is stored and sent. NUL is removed because SQLite ends a string at it. */
export function normalizeText(input: string): string {
  const text = input.replaceAll('\0', '').trim();
  const characterCount = countCharacters(text);
  if (characterCount > MAX_TEXT_LENGTH) throw new TextTooLongError(characterCount);
  return text;
}
