import { clamp } from 'es-toolkit';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatMilliseconds } from '@/shared/utils';

import type { PlaybackControls } from '../hooks/usePlaybackControls';
import { useWaveformLayout } from '../hooks/useWaveformLayout';
import { resampleWaveform } from '../utils/waveform';
import { styles } from './styles/WaveformTrack.styles';
import { Waveform } from './Waveform';

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  playback: PlaybackControls;
  disabled?: boolean;
}

export function SeekBar({ playback, disabled = false }: SeekBarProps) {
  const { samples, positionMs, durationMs, setDragPositionMs, seekTo } = playback;
  const { width, barCount, onLayout } = useWaveformLayout();
  const getPositionMs = (x: number) => clamp(x / width, 0, 1) * durationMs;

  // A vertical drag fails the pan, which leaves it to the list.
  const pan = Gesture.Pan()
    .enabled(!disabled)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragPositionMs(getPositionMs(x)))
    .onEnd(({ x }, isSuccess) => {
      if (isSuccess) seekTo(getPositionMs(x));
      setDragPositionMs(null);
    });
  const tap = Gesture.Tap()
    .enabled(!disabled)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => seekTo(getPositionMs(x)));

  function stepPosition({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    seekTo(clamp(positionMs + (direction * durationMs) / ACCESSIBILITY_STEP_COUNT, 0, durationMs));
  }

  const fraction = durationMs > 0 ? positionMs / durationMs : 0;
  const valueText = `${formatMilliseconds(positionMs)} of ${formatMilliseconds(durationMs)}`;

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Voice note position"
        aria-disabled={disabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepPosition}
        onLayout={onLayout}
        style={styles.track}
      >
        <Waveform
          levels={resampleWaveform(samples, barCount)}
          highlightedCount={Math.round(fraction * barCount)}
        />
      </View>
    </GestureDetector>
  );
}
