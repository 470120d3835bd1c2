import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { Button, FingerprintCard, HeadingBlock, Screen } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';

import { FadeInView } from '../components/FadeInView';
import { SuccessAnimation } from '../components/SuccessAnimation';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { usePairing } from '../hooks/usePairing';
import { styles } from './styles/PairingResult.styles';

const TEXT_FADE_DELAY_MS = 650;
const BUTTON_FADE_DELAY_MS = 950;

export function PairingSuccessScreen({ navigation }: RootScreenProps<'PairingSuccess'>) {
  const { state } = usePairing();
  const { isShort } = useLayoutSize();
  useAnnouncement('Sealed');
  if (state.status !== 'succeeded') return null;

  return (
    <Screen
      isCentered
      footer={
        <FadeInView delayMs={BUTTON_FADE_DELAY_MS}>
          <Button label="Continue" onPress={() => navigation.navigate('PasscodeOffer')} />
        </FadeInView>
      }
    >
      <View style={styles.illustration}>
        <SuccessAnimation size={isShort ? 164 : 260} />
      </View>
      <FadeInView delayMs={TEXT_FADE_DELAY_MS} style={styles.summary}>
        <HeadingBlock
          size="large"
          title="Sealed"
          description={'This space now belongs to the\u00A0two\u00A0of\u00A0you.'}
        />
        <FingerprintCard fingerprint={state.pairing.fingerprint} />
      </FadeInView>
    </Screen>
  );
}
