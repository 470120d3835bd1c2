import { millisecondsInSecond } from 'date-fns/constants';
import { View } from 'react-native';

import { MEDIA_LIMITS } from '@/services';
import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { formatSeconds } from '@/shared/utils';

import { buildStyles, MAX_FONT_SCALE } from './styles/RecordingPanel.styles';

const LIMIT_WARNING_MS = 15_000;

export function RecordingTimer({ durationMs }: { durationMs: number }) {
  const styles = useStyles(buildStyles);
  const timeLabel = formatSeconds(Math.floor(durationMs / millisecondsInSecond));
  const isNearLimit = MEDIA_LIMITS.voice.maxDurationMs - durationMs <= LIMIT_WARNING_MS;

  return (
    <View accessible role="timer" aria-label={`Recording, ${timeLabel}`} style={styles.timer}>
      <View style={styles.recordingDot} />
      <AppText
        color={isNearLimit ? 'danger' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}
      >
        {timeLabel}
      </AppText>
    </View>
  );
}
