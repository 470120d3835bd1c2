import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 390;
const MIN_TWO_COLUMN_WIDTH = 310;
const MIN_REGULAR_HEIGHT = 740;

/** Widths are relative to the system text size: large text needs the layout of a narrow phone. */
export function useLayoutSize() {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;

  return {
    isNarrow: scaledWidth < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
    columnCount: scaledWidth < MIN_TWO_COLUMN_WIDTH ? 1 : 2,
  };
}
