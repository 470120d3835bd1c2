import { resampleWaveform, takeNewestLevels } from '../waveform';

describe('resampleWaveform', () => {
  it('averages the samples of each interval', () => {
    expect(resampleWaveform([100, 100, 80, 20], 2)).toEqual([1, 0.5]);
  });

  it('repeats samples when there are more bars than samples', () => {
    expect(resampleWaveform([100, 50], 4)).toEqual([1, 1, 0.5, 0.5]);
  });

  it('returns zero levels for an empty waveform', () => {
    expect(resampleWaveform([], 2)).toEqual([0, 0]);
  });
});

describe('takeNewestLevels', () => {
  it('drops the oldest levels', () => {
    expect(takeNewestLevels([0.1, 0.2, 0.3], 2)).toEqual([0.2, 0.3]);
  });

  it('pads the start with silence', () => {
    expect(takeNewestLevels([0.5], 3)).toEqual([0, 0, 0.5]);
  });
});
