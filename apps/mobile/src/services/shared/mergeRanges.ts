import { sortBy } from 'es-toolkit';

/** `end` is exclusive. */
interface OffsetRange {
  start: number;
  end: number;
}

/** Returns sorted, disjoint ranges. Ranges that overlap or touch become one. */
export function mergeRanges(ranges: OffsetRange[]): OffsetRange[] {
  const mergedRanges: OffsetRange[] = [];
  for (const { start, end } of sortBy(ranges, ['start'])) {
    const previous = mergedRanges.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}
