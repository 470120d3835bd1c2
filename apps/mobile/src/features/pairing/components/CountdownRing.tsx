import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { View } from 'react-native';

import { PAIRING_CODE_LIFETIME_MS } from '@/services';
import { AppText, ProgressRing } from '@/shared/components';
import { formatSeconds } from '@/shared/utils';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { styles } from './styles/CountdownRing.styles';

/** The ring has a fixed diameter, which limits how far its text can scale. */
const MAX_FONT_SCALE = 1.2;

export function CountdownRing({ expiresAt }: { expiresAt: number }) {
  const { isShort } = useLayoutSize();
  const remainingSeconds = useRemainingSeconds(expiresAt);
  const remainingRatio = secondsToMilliseconds(remainingSeconds) / PAIRING_CODE_LIFETIME_MS;
  const size = isShort ? 96 : 128;

  return (
    <View accessible role="timer">
      <ProgressRing size={size} fraction={remainingRatio} strokeWidth={isShort ? 5 : 7}>
        <AppText
          variant={isShort ? 'subtitle' : 'title'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.time}
        >
          {formatSeconds(remainingSeconds)}
        </AppText>
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          left
        </AppText>
      </ProgressRing>
    </View>
  );
}
