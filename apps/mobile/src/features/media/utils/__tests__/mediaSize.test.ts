import { computeBubbleSize } from '../mediaSize';

describe('computeBubbleSize', () => {
  it.each([16 / 9, 4 / 3, 1, 3 / 4, 9 / 16])('keeps the aspect ratio %d', (aspectRatio) => {
    const { width, height } = computeBubbleSize(aspectRatio, 320);

    expect(width / height).toBeCloseTo(aspectRatio, 1);
  });

  it('crops a panorama to the minimum height', () => {
    expect(computeBubbleSize(10, 390)).toEqual({ width: 257, height: 118 });
  });

  it('crops a long screenshot to the minimum width', () => {
    expect(computeBubbleSize(0.1, 390)).toEqual({ width: 180, height: 320 });
  });

  it('stops growing on a wide window', () => {
    expect(computeBubbleSize(1, 1024)).toEqual({ width: 320, height: 320 });
  });
});
