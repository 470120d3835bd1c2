export type { ColorToken } from './colors';
export { fontAssets } from './fontAssets';
export { gutters, PRESSED_OPACITY, radii, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme, type Theme } from './ThemeProvider';
export { fontFamilies, typography, type TextVariant } from './typography';
