import { useWindowDimensions } from 'react-native';

const MAX_ICON_SCALE = 1.6;

/** The factor by which an icon beside text follows the system text size. */
export function useIconScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE);
}
