import { range } from 'es-toolkit';

import { gutters, spacing } from '@/theme';

/** The animation progress, from 0 to 1, between which the wipe edge crosses the scene. */
export const WIPE_START = 0.1;
export const WIPE_END = 0.76;
/** The edge starts this far below the scene and ends this far above it. */
export const WIPE_MARGIN = 36;
export const TEXT_LINE_HEIGHT = 18;

const BUBBLE_PADDING = 11;
const EDGE_SEGMENT_WIDTH = 4;
const AREA_PER_PARTICLE = 950;
const MAX_CONTENT_WIDTH = 430;

/** From the bottom up. These are fixed shapes: the real messages are already erased. */
const BUBBLE_TEMPLATES = [
  { isOutgoing: true, widthRatio: 0.72, lineCount: 2 },
  { isOutgoing: true, widthRatio: 0.46, lineCount: 1 },
  { isOutgoing: false, widthRatio: 0.78, lineCount: 3 },
  { isOutgoing: true, widthRatio: 0.62, lineCount: 1 },
  { isOutgoing: false, widthRatio: 0.7, lineCount: 2 },
  { isOutgoing: true, widthRatio: 0.76, lineCount: 3 },
  { isOutgoing: false, widthRatio: 0.42, lineCount: 1 },
  { isOutgoing: false, widthRatio: 0.64, lineCount: 1 },
];

export interface Size {
  width: number;
  height: number;
}

export interface BubbleLayout extends Size {
  left: number;
  top: number;
  isOutgoing: boolean;
  lineCount: number;
}

export interface ParticleLayout {
  left: number;
  top: number;
  size: number;
  startProgress: number;
  endProgress: number;
  distanceX: number;
  distanceY: number;
  /** In radians. */
  phase: number;
}

/** Stacks as many bubbles as fit `scene`, from its bottom. */
export function layOutBubbles(scene: Size): BubbleLayout[] {
  const bubbles: BubbleLayout[] = [];
  let bottom = scene.height;
  for (const { isOutgoing, widthRatio, lineCount } of BUBBLE_TEMPLATES) {
    const width = Math.round(Math.min(scene.width, MAX_CONTENT_WIDTH) * widthRatio);
    const height = lineCount * TEXT_LINE_HEIGHT + 2 * BUBBLE_PADDING;
    if (height > bottom) break;
    const left = isOutgoing ? scene.width - gutters.chat - width : gutters.chat;
    bubbles.push({ left, top: bottom - height, width, height, isOutgoing, lineCount });
    bottom -= height + spacing.sm;
  }
  return bubbles;
}

/** Scatters particles over `bubble`. Each one starts when the wipe edge reaches its position. */
export function layOutParticles(bubble: BubbleLayout, sceneHeight: number): ParticleLayout[] {
  const particleCount = Math.round((bubble.width * bubble.height) / AREA_PER_PARTICLE);

  return range(particleCount).map((index) => {
    const getNoise = (channel: number) => computeNoise(bubble.top + 7 * index + 131 * channel);
    const left = bubble.left + (bubble.width * (index + 0.5)) / particleCount;
    const top = bubble.top + bubble.height * getNoise(0);
    const wipeDistance = sceneHeight + WIPE_MARGIN + getEdgeOffset(left) - top;
    const wipeRatio = wipeDistance / (sceneHeight + 2 * WIPE_MARGIN);
    const startProgress = WIPE_START + (WIPE_END - WIPE_START) * wipeRatio;
    return {
      left,
      top,
      size: 2.5 + 5 * getNoise(1) ** 2,
      startProgress,
      endProgress: startProgress + 0.28 + 0.2 * getNoise(2),
      distanceX: 90 * (getNoise(3) - 0.5),
      distanceY: -140 - 380 * getNoise(4),
      phase: 2 * Math.PI * getNoise(5),
    };
  });
}

/** The mean y of the wipe edge in scene coordinates. It keeps moving outside the wipe's range. */
export function getEdgeY(progress: number, sceneHeight: number): number {
  'worklet';
  const wipeRatio = (progress - WIPE_START) / (WIPE_END - WIPE_START);
  return sceneHeight + WIPE_MARGIN - wipeRatio * (sceneHeight + 2 * WIPE_MARGIN);
}

/** The SVG path of the part of the wipe edge that crosses `bubble`, centred on y = 0. */
export function buildEdgePath({ left, width }: BubbleLayout): string {
  const points = range(0, width + EDGE_SEGMENT_WIDTH, EDGE_SEGMENT_WIDTH).map(
    (x) => `${x} ${getEdgeOffset(left + x).toFixed(1)}`,
  );
  return `M${points.join('L')}`;
}

/** A sum of sines with unrelated periods looks irregular. Its amplitude is below WIPE_MARGIN. */
function getEdgeOffset(x: number): number {
  return (
    14 * Math.sin(x / 53) + 7 * Math.sin(x / 19 + 2) + 3 * Math.sin(x / 7.3) + Math.sin(x / 2.3)
  );
}

/** A repeatable pseudo-random value from 0 to 1. */
function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed) * 10_000) % 1;
}
