import { range, sum } from 'es-toolkit';

const MAX_SAMPLE = 100;

/** Returns `barCount` levels from 0 to 1, each the average of its interval. */
export function resampleWaveform(samples: readonly number[], barCount: number): number[] {
  return range(barCount).map((barIndex) => {
    const startIndex = Math.floor((barIndex * samples.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * samples.length) / barCount);
    const sampleCount = Math.max(1, endIndex - startIndex);
    return sum(samples.slice(startIndex, startIndex + sampleCount)) / sampleCount / MAX_SAMPLE;
  });
}

/** Returns the newest `barCount` levels, preceded by silence when there are fewer. */
export function takeNewestLevels(levels: readonly number[], barCount: number): number[] {
  return range(barCount).map((barIndex) => levels[levels.length - barCount + barIndex] ?? 0);
}
