import { useWindowDimensions } from 'react-native';

import { useIsShortWindow } from '@/shared/hooks';

const MIN_REGULAR_WIDTH = 390;
const MIN_TWO_COLUMN_WIDTH = 310;

/** Widths are relative to the system text size: large text needs the layout of a narrow phone. */
export function useLayoutSize() {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;

  return {
    isNarrow: scaledWidth < MIN_REGULAR_WIDTH,
    isShort: useIsShortWindow(),
    columnCount: scaledWidth < MIN_TWO_COLUMN_WIDTH ? 1 : 2,
  };
}
