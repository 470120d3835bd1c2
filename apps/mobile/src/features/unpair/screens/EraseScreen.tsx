import { StatusBar } from 'expo-status-bar';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Flame, HeadingBlock } from '@/shared/components';
import { useAnnouncement, useIsShortWindow, useStyles } from '@/shared/hooks';
import { spacing, ThemeProvider } from '@/theme';

import { EraseScene } from '../components/EraseScene';
import { useEraseProgress } from '../hooks/useEraseProgress';
import { buildStyles } from './styles/EraseScreen.styles';

const SCENE_HEIGHT_RATIO = 0.58;
const FADE_KEYFRAMES = [0, 0.09, 0.91, 1];
const CENTERING_KEYFRAMES = [0.6, 0.9];
const CENTERING_EASING = Easing.inOut(Easing.cubic);

const ERASE_TEXTS = {
  attemptsExhausted: {
    title: 'Ten wrong passcodes',
    description: 'The conversation is erased from\u00A0this\u00A0phone.',
  },
  userRequested: { title: 'Conversation erased', description: 'Sotto starts again from nothing.' },
  unpaired: {
    title: 'Your pairing has ended',
    description: 'Nothing of it is left on this phone.',
  },
};

interface EraseScreenProps {
  reason: keyof typeof ERASE_TEXTS;
}

/** Dark in both colour schemes. It fades from and to the background of the adjacent screens. */
export function EraseScreen({ reason }: EraseScreenProps) {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.screen}>
      <ThemeProvider colorScheme="dark">
        <EraseAnimation reason={reason} />
      </ThemeProvider>
    </View>
  );
}

function EraseAnimation({ reason }: EraseScreenProps) {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const hasScene = !useReducedMotion();
  const progress = useEraseProgress();
  const sceneHeight = hasScene ? Math.round(height * SCENE_HEIGHT_RATIO) : 0;
  const { title, description } = ERASE_TEXTS[reason];
  useAnnouncement(`${title}. ${description}`);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), FADE_KEYFRAMES, [0, 1, 1, 0]),
  }));

  // The text moves towards the centre of the screen as the bubbles vacate it.
  const centeringStyle = useAnimatedStyle(() => {
    const ratio = interpolate(progress.get(), CENTERING_KEYFRAMES, [0, 1], Extrapolation.CLAMP);
    return { transform: [{ translateY: (CENTERING_EASING(ratio) * sceneHeight) / 3 }] };
  });

  const insetStyle = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg };

  return (
    <Animated.View style={[styles.screen, insetStyle, fadeStyle]}>
      <StatusBar style="light" />
      <Animated.View style={[styles.summary, centeringStyle]}>
        <Flame size={isShort ? 64 : 96} />
        <HeadingBlock title={title} description={description} />
      </Animated.View>
      {hasScene && <EraseScene width={width} height={sceneHeight} progress={progress} />}
    </Animated.View>
  );
}
