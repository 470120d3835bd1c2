import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '@/theme';

const RADIUS = 47;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 4.8 };
const DOT_COUNT = 24;
const DOT_LENGTH = 1;
const DOT_GAP = (2 * Math.PI * RADIUS) / DOT_COUNT - DOT_LENGTH;

interface RingProps {
  size: number;
  color: 'accent' | 'secondary';
  /** Represents a peer that has not responded yet. */
  isDotted?: boolean;
}

export function Ring({ size, color, isDotted = false }: RingProps) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle
        {...CIRCLE}
        fill={colors[color]}
        fillOpacity={isDotted ? 0 : 0.12}
        stroke={colors[color]}
        strokeLinecap="round"
        strokeDasharray={isDotted ? [DOT_LENGTH, DOT_GAP] : undefined}
      />
    </Svg>
  );
}
