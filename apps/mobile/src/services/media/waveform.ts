import { mean, range } from 'es-toolkit';

import { MAX_WAVEFORM_LENGTH } from '../payloads/mediaLimits';

/** Levels are linear in decibels, where speech varies little. The exponent restores its shape. */
const CONTRAST_EXPONENT = 3;

/** Reduces metering levels to the loudness of equal intervals, with the loudest at 100. */
export function computeWaveform(levels: number[]): number[] {
  const barCount = Math.min(levels.length, MAX_WAVEFORM_LENGTH);
  const getIntervalStart = (barIndex: number) => Math.floor((barIndex * levels.length) / barCount);
  const means = range(barCount).map((barIndex) =>
    mean(levels.slice(getIntervalStart(barIndex), getIntervalStart(barIndex + 1))),
  );
  const maxMean = Math.max(...means, Number.EPSILON);
  return means.map((level) => Math.round(100 * (level / maxMean) ** CONTRAST_EXPONENT));
}
