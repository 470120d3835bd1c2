import { darkColors, gradients, lightColors, type ColorToken } from '../colors';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_PAIRS: [foreground: ColorToken, background: ColorToken][] = [
  ['text', 'background'],
  ['text', 'outline'],
  ['text', 'primaryContainer'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'surfaceVariant'],
  ['textMuted', 'primaryContainer'],
  ['primary', 'background'],
  ['primary', 'primaryContainer'],
  ['secondary', 'secondaryContainer'],
  ['danger', 'background'],
  ['danger', 'dangerContainer'],
  ['warning', 'warningContainer'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(hexColor: string): number {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrastRatio(foreground: string, background: string): number {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_colorScheme, colors) => {
  it.each(TEXT_PAIRS)('give %s on %s a WCAG AA contrast', (foreground, background) => {
    const contrastRatio = computeContrastRatio(colors[foreground], colors[background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

describe('gradients', () => {
  it.each(Object.values(gradients).flat())('give onPrimary on %s a WCAG AA contrast', (color) => {
    const contrastRatio = computeContrastRatio(lightColors.onPrimary, color);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
