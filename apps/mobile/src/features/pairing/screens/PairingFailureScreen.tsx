import { useEffect } from 'react';

import { Button, Flame, Halo, HeadingBlock, Screen } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { triggerErrorHaptic } from '@/shared/utils';
import { ThemeProvider } from '@/theme';

import { FadeInView } from '../components/FadeInView';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { usePairing } from '../hooks/usePairing';
import { styles } from './styles/PairingResult.styles';

const TEXT_FADE_DELAY_MS = 250;

const FAILURE_MESSAGES = {
  mismatch: {
    title: "Secrets didn't match",
    description:
      'This attempt is gone and nothing was kept. Check your secret together, then start again with a new code.',
  },
  timeout: {
    title: 'Time ran out',
    description:
      "The secrets weren't compared in time and nothing was kept. Agree on your secret first, then start again with a new code.",
  },
  cancelled: {
    title: 'Pairing was cancelled',
    description:
      "Your person stopped this attempt and nothing was kept. Start again with a new code when you're both ready.",
  },
  interrupted: {
    title: 'Pairing was interrupted',
    description:
      "The phones couldn't finish and nothing was kept. Keep Sotto open on both, then start again with a new code.",
  },
};

export function PairingFailureScreen() {
  const { pairing, state } = usePairing();
  const { isShort } = useLayoutSize();
  useEffect(() => triggerErrorHaptic(), []);
  const message = state.status === 'failed' ? FAILURE_MESSAGES[state.reason] : undefined;
  useAnnouncement(message?.title);
  if (!message) return null;

  const haloSize = isShort ? 190 : 260;

  return (
    <ThemeProvider colorScheme="dark">
      <Screen
        isCentered
        footer={<Button label="Start over" onPress={() => pairing.dismissResult()} />}
      >
        <FadeInView style={styles.illustration}>
          <Halo size={haloSize} hasRipple>
            <Flame size={haloSize / 2} />
          </Halo>
        </FadeInView>
        <FadeInView delayMs={TEXT_FADE_DELAY_MS} style={styles.summary}>
          <HeadingBlock {...message} />
        </FadeInView>
      </Screen>
    </ThemeProvider>
  );
}
