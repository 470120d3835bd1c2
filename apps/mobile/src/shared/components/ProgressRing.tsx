import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme, type ColorToken } from '@/theme';

import { styles } from './styles/ProgressRing.styles';

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  strokeWidth?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  size,
  fraction,
  color = 'accent',
  trackColor = 'outline',
  strokeWidth = 3,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <Circle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
