import Slider from '@react-native-community/slider';
import { millisecondsInSecond } from 'date-fns/constants';
import type { VideoPlayer } from 'expo-video';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, IconButton, Notice } from '@/shared/components';
import { formatSeconds } from '@/shared/utils';
import { useTheme } from '@/theme';

import { useVideoPlayback } from '../hooks/useVideoPlayback';
import { styles } from './styles/VideoControls.styles';

interface VideoControlsProps {
  /** Another player needs another `key`. */
  player: VideoPlayer;
  durationMs?: number;
  playsOnMount?: boolean;
}

export function VideoControls({
  player,
  durationMs = 0,
  playsOnMount = false,
}: VideoControlsProps) {
  const { colors } = useTheme();
  const { isPlaying, hasFailed, positionSeconds, togglePlayback, seekTo } = useVideoPlayback(
    player,
    playsOnMount,
  );
  // `value` is frozen during a drag, or playback would pull the thumb from under the finger.
  const [dragStartSeconds, setDragStartSeconds] = useState<number | null>(null);
  const durationSeconds = durationMs / millisecondsInSecond;

  if (hasFailed) return <Notice tone="danger" message="This phone can't play this video." />;

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause video' : 'Play video'}
        color="onPrimary"
        onPress={togglePlayback}
      />
      <AppText variant="caption" maxFontSizeMultiplier={1.6} style={styles.time}>
        {formatSeconds(positionSeconds)}
      </AppText>
      <Slider
        accessibilityLabel="Video position"
        aria-valuetext={`${formatSeconds(positionSeconds)} of ${formatSeconds(durationSeconds)}`}
        tapToSeek
        maximumValue={durationSeconds}
        value={dragStartSeconds ?? positionSeconds}
        onSlidingStart={() => setDragStartSeconds(positionSeconds)}
        onValueChange={seekTo}
        onSlidingComplete={() => setDragStartSeconds(null)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.mediaTrack}
        thumbTintColor={colors.onPrimary}
        style={styles.slider}
      />
      <AppText variant="caption" maxFontSizeMultiplier={1.6} style={styles.time}>
        {formatSeconds(durationSeconds)}
      </AppText>
    </View>
  );
}
