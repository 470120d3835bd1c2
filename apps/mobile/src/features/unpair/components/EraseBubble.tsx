import { range } from 'es-toolkit';
import { useId } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { useStyles } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { buildEdgePath, getEdgeY, WIPE_MARGIN, type BubbleLayout } from '../utils/eraseScene';
import { buildStyles } from './styles/EraseBubble.styles';

/** The height above the wipe edge over which the bubble darkens. */
const GRADIENT_HEIGHT = 84;

interface EraseBubbleProps {
  bubble: BubbleLayout;
  sceneHeight: number;
  progress: SharedValue<number>;
}

/** A mask slides up inside the bubble: a dark gradient, a glowing edge, then the background. */
export function EraseBubble({ bubble, sceneHeight, progress }: EraseBubbleProps) {
  const { colors } = useTheme();
  const styles = useStyles(buildStyles);
  const gradientId = useId();
  const { left, top, width, height, isOutgoing, lineCount } = bubble;
  const edgePath = buildEdgePath(bubble);
  const maskHeight = GRADIENT_HEIGHT + height + 2 * WIPE_MARGIN;

  const maskStyle = useAnimatedStyle(() => {
    const edgeY = Math.max(getEdgeY(progress.get(), sceneHeight) - top, -WIPE_MARGIN);
    return { transform: [{ translateY: edgeY - GRADIENT_HEIGHT }] };
  });

  const shapeStyle = isOutgoing ? styles.outgoingShape : styles.incomingShape;

  return (
    <View style={[styles.clip, shapeStyle, { left, top, width, height }]}>
      <View style={[styles.fill, shapeStyle, isOutgoing && styles.outgoingFill]}>
        {range(lineCount).map((index) => (
          <View
            key={index}
            style={[styles.textLine, index > 0 && index === lineCount - 1 && styles.lastTextLine]}
          />
        ))}
      </View>
      <Animated.View style={[styles.mask, maskStyle]}>
        <Svg
          width={width}
          height={maskHeight}
          viewBox={`0 ${-GRADIENT_HEIGHT} ${width} ${maskHeight}`}
        >
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={-GRADIENT_HEIGHT}
              x2={0}
              y2={0}
            >
              <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.background} stopOpacity={0.8} />
            </LinearGradient>
          </Defs>
          <Rect
            y={-GRADIENT_HEIGHT}
            width={width}
            height={maskHeight}
            fill={`url(#${gradientId})`}
          />
          <G fill="none" strokeLinejoin="round" strokeLinecap="round">
            <Path
              d={edgePath}
              stroke={colors.accentDarkest}
              strokeWidth={40}
              strokeOpacity={0.12}
            />
            <Path
              d={edgePath}
              stroke={colors.accentDarkest}
              strokeWidth={27}
              strokeOpacity={0.24}
            />
            <Path d={edgePath} stroke={colors.accentDark} strokeWidth={16} strokeOpacity={0.5} />
            <Path d={edgePath} stroke={colors.accent} strokeWidth={8} />
            <Path d={edgePath} stroke={colors.accentLightest} strokeWidth={3.5} />
          </G>
          <Path d={`${edgePath}V${maskHeight}H0Z`} fill={colors.background} />
        </Svg>
      </Animated.View>
    </View>
  );
}
