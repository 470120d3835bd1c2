import { LinkifyIt } from 'linkify-it';

/**
 * linkify-it expects a space or punctuation around a link, but people type links directly next to
 * Chinese text and emoji. A candidate therefore also ends at full-width punctuation or an emoji.
 */
const LINK_CANDIDATE = /\bhttps?:\/\/[^\s\u3001-\u3011\uff01-\uff1f\p{Extended_Pictographic}]+/giu;

const linkifier = new LinkifyIt();

interface TextSegment {
  text: string;
  isLink: boolean;
}

/** Splits `text` around its http and https links. The segments concatenate to `text`. */
export function splitByLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let startIndex = 0;

  for (const candidate of text.matchAll(LINK_CANDIDATE)) {
    const url = linkifier.matchAtStart(candidate[0])?.raw;
    if (!url) continue;
    segments.push({ text: text.slice(startIndex, candidate.index), isLink: false });
    segments.push({ text: url, isLink: true });
    startIndex = candidate.index + url.length;
  }
  segments.push({ text: text.slice(startIndex), isLink: false });

  return segments.filter((segment) => segment.text !== '');
}

export function hasLinks(text: string): boolean {
  return splitByLinks(text).some((segment) => segment.isLink);
}
