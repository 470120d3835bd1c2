import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { AppText, FeatureRow, FingerprintCard, Halo, Screen, SealLogo } from '@/shared/components';
import { useConversation, useIsShortWindow } from '@/shared/hooks';

import { styles } from './styles/FingerprintScreen.styles';

export function FingerprintScreen({ navigation }: RootScreenProps<'Fingerprint'>) {
  const { pairing } = useConversation();
  const isShortWindow = useIsShortWindow();

  return (
    <Screen onBack={() => navigation.goBack()}>
      <View style={styles.content}>
        <View style={styles.header}>
          {!isShortWindow && (
            <Halo size={148}>
              <SealLogo size={76} />
            </Halo>
          )}
          <AppText role="heading" variant={isShortWindow ? 'subtitle' : 'title'} align="center">
            Check your seal
          </AppText>
        </View>
        <FingerprintCard fingerprint={pairing.fingerprint} />
        <FeatureRow
          icon="chatbubbles-outline"
          title="Read it to each other"
          description="In person or on a call. It never changes while you're paired."
        />
        <FeatureRow
          icon="shield-checkmark-outline"
          title="If it matches"
          description="Your phones are sealed to each other, with no one in the middle."
        />
        <FeatureRow
          icon="warning-outline"
          tone="danger"
          title="If it differs"
          description="This phone is paired with someone else. Send nothing, and end the pairing."
        />
      </View>
    </Screen>
  );
}
