/** In UTF-16 code units. It keeps the first match within two lines on the narrowest phone. */
const MAX_CONTEXT_LENGTH = 20;
/** The context in a script without spaces. It counts code points, so no surrogate pair is split. */
const UNSPACED_CONTEXT = /.{0,6}$/u;

interface SnippetSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` at the sorted `ranges`, on one line that starts shortly before the first range. */
export function buildSnippet(
  text: string,
  ranges: { start: number; end: number }[],
): SnippetSegment[] {
  let offset = findSnippetStart(text, ranges[0]?.start ?? 0);
  const segments = offset > 0 ? [{ text: '…', isMatch: false }] : [];

  function appendSegment(end: number, isMatch: boolean) {
    if (end > offset)
      segments.push({ text: text.slice(offset, end).replace(/\s+/g, ' '), isMatch });
    offset = end;
  }

  for (const { start, end } of ranges) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(text.length, false);
  return segments;
}

function findSnippetStart(text: string, matchStart: number): number {
  const contextStart = matchStart - MAX_CONTEXT_LENGTH;
  if (contextStart <= 0) return 0;
  const context = text.slice(contextStart, matchStart);
  const spaceIndex = context.search(/\s/);
  return contextStart + (spaceIndex >= 0 ? spaceIndex + 1 : context.search(UNSPACED_CONTEXT));
}
