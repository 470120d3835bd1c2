import { FadeIn, ReduceMotion } from 'react-native-reanimated';

// A fade moves nothing, so it also runs under Reduce Motion.
export const FADE_TIMING = { duration: 180, reduceMotion: ReduceMotion.Never };
export const FADE_IN = FadeIn.reduceMotion(ReduceMotion.Never);
