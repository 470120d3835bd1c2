import { clamp } from 'es-toolkit';

import type { MediaMessage } from '@/services';

const BUBBLE_WIDTH_RATIO = 0.66;
const MAX_BUBBLE_SIZE = { width: 320, height: 320 };
/** Leaves room for the badges and the transfer button. A more extreme shape is cropped. */
const MIN_BUBBLE_SIZE = { width: 180, height: 118 };

export interface Size {
  width: number;
  height: number;
}

export function getAspectRatio({ attachment: { preview } }: MediaMessage): number {
  return preview ? preview.width / preview.height : 1;
}

/** The largest size of `aspectRatio` that fits inside `bounds`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width: Math.round(width), height: Math.round(width / aspectRatio) };
}

export function computeBubbleSize(aspectRatio: number, windowWidth: number): Size {
  const { width, height } = fitSize(aspectRatio, {
    width: clamp(windowWidth * BUBBLE_WIDTH_RATIO, MIN_BUBBLE_SIZE.width, MAX_BUBBLE_SIZE.width),
    height: MAX_BUBBLE_SIZE.height,
  });
  return {
    width: Math.max(width, MIN_BUBBLE_SIZE.width),
    height: Math.max(height, MIN_BUBBLE_SIZE.height),
  };
}
