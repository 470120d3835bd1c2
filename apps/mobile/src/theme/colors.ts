/** The accents are for illustration only: their contrast is too low for text. */
const constantColors = {
  onPrimary: '#FFFFFF',
  accent: '#E46C53',
  accentLight: '#F1A167',
  accentLightest: '#F3D292',
  accentDark: '#CB4A31',
  accentDarkest: '#B23A26',
  dangerFill: '#C21F32',
  dangerFillDark: '#8A1322',
  accentShadow: 'rgba(203, 74, 49, 0.35)',
  halo: 'rgba(228, 108, 83, 0.09)',
  focusRing: 'rgba(228, 108, 83, 0.18)',
  mediaBackground: '#000000',
  /** Dark enough for `onPrimary` text over a white photo. */
  mediaScrim: 'rgba(0, 0, 0, 0.6)',
  mediaTrack: 'rgba(255, 255, 255, 0.3)',
};

export const lightColors = {
  ...constantColors,
  background: '#FBF7F4',
  surface: '#FFFFFF',
  surfaceVariant: '#F3ECE7',
  outline: '#EADFD8',
  switchTrack: '#D5C8C0',
  text: '#211A18',
  textMuted: '#6F625D',
  primary: '#B8412A',
  primaryContainer: '#FDE6DE',
  secondary: '#3B6F73',
  secondaryContainer: '#E3EFEF',
  danger: '#C21F32',
  dangerContainer: '#FDEBEC',
  warning: '#5C4210',
  warningContainer: '#FBEBC8',
  scrim: 'rgba(33, 26, 24, 0.5)',
  shadow: 'rgba(33, 26, 24, 0.1)',
};

export type ColorToken = keyof typeof lightColors;

export type Colors = Record<ColorToken, string>;

export const darkColors: Colors = {
  ...constantColors,
  background: '#141110',
  surface: '#26201E',
  surfaceVariant: '#1C1817',
  outline: '#382F2C',
  switchTrack: '#5A4E49',
  text: '#F4EDEA',
  textMuted: '#B0A39D',
  primary: '#FF9478',
  primaryContainer: '#54291F',
  secondary: '#86BFC3',
  secondaryContainer: '#1C2E30',
  danger: '#FF8A94',
  dangerContainer: '#3D1A1E',
  warning: '#F3D292',
  warningContainer: '#3A2E14',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

/** Fills behind `onPrimary` text. They are the same in both colour schemes. */
export const gradients = {
  primary: [constantColors.accentDark, constantColors.accentDarkest],
  danger: [constantColors.dangerFill, '#A81A2B'],
} as const;
