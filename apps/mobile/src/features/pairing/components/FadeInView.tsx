import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFadeProgress } from '@/shared/hooks';

interface FadeInViewProps {
  delayMs?: number;
  style?: ViewStyle;
  children: ReactNode;
}

export function FadeInView({ delayMs = 0, style, children }: FadeInViewProps) {
  const progress = useFadeProgress(delayMs);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
