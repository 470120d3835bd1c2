import { range, sum } from 'es-toolkit';

const MAX_SAMPLE = 100;
/** Scaling stops here, so that a silent recording is not amplified into a loud one. */
const MIN_PEAK = MAX_SAMPLE / 4;

/** Returns `barCount` levels from 0 to 1, relative to the loudest bar. */
export function resampleWaveform(samples: readonly number[], barCount: number): number[] {
  const averages = range(barCount).map((barIndex) => {
    const startIndex = Math.floor((barIndex * samples.length) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * samples.length) / barCount);
    const sampleCount = Math.max(1, endIndex - startIndex);
    return sum(samples.slice(startIndex, startIndex + sampleCount)) / sampleCount;
  });
  const peak = Math.max(MIN_PEAK, ...averages);
  // Samples are on a decibel scale, on which speech is nearly flat. Squaring restores its contrast.
  return averages.map((average) => (average / peak) ** 2);
}

/** Returns the newest `barCount` levels, preceded by silence when there are fewer. */
export function takeNewestLevels(levels: readonly number[], barCount: number): number[] {
  return range(barCount).map((barIndex) => levels[levels.length - barCount + barIndex] ?? 0);
}
