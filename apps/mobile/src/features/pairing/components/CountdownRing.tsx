import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { PAIRING_CODE_LIFETIME_MS } from '@/services';
import { AppText } from '@/shared/components';
import { useTheme } from '@/theme';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { formatCountdown } from '../utils/formatCountdown';
import { styles } from './styles/CountdownRing.styles';

const RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 5.5 };
/** The ring has a fixed diameter, which limits how far its text can scale. */
const MAX_FONT_SCALE = 1.2;

export function CountdownRing({ expiresAt }: { expiresAt: number }) {
  const { colors } = useTheme();
  const { isShort } = useLayoutSize();
  const remainingSeconds = useRemainingSeconds(expiresAt);
  const remainingRatio = secondsToMilliseconds(remainingSeconds) / PAIRING_CODE_LIFETIME_MS;
  const size = isShort ? 96 : 128;

  return (
    <View accessible role="timer" style={[styles.container, { width: size, height: size }]}>
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={colors.outline} />
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * remainingRatio, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText
        variant={isShort ? 'subtitle' : 'title'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.time}
      >
        {formatCountdown(remainingSeconds)}
      </AppText>
      <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        left
      </AppText>
    </View>
  );
}
