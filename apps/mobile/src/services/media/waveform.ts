import { range } from 'es-toolkit';

import { MAX_WAVEFORM_LENGTH } from '../attachments/limits';

/** Reduces metering levels from 0 to 1 to the peaks of equal intervals, from 0 to 100. */
export function computeWaveform(levels: number[]): number[] {
  const barCount = Math.min(levels.length, MAX_WAVEFORM_LENGTH);
  const getIntervalStart = (barIndex: number) => Math.floor((barIndex * levels.length) / barCount);
  return range(barCount).map((barIndex) => {
    const interval = levels.slice(getIntervalStart(barIndex), getIntervalStart(barIndex + 1));
    return Math.round(Math.max(...interval) * 100);
  });
}
