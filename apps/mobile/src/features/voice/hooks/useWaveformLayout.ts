import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

const BAR_SPACING = 5;
/** The width inside a bubble, so that a row needs no second render. */
const INITIAL_WIDTH = 136;

export function useWaveformLayout() {
  const [width, setWidth] = useState(INITIAL_WIDTH);

  return {
    width,
    barCount: Math.floor(width / BAR_SPACING),
    onLayout: (event: LayoutChangeEvent) => setWidth(Math.round(event.nativeEvent.layout.width)),
  };
}
