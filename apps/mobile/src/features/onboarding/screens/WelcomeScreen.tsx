import { View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';

import type { RootScreenProps } from '@/navigation/routes';
import { Button, FeatureRow, HeadingBlock, Screen, SealLogo } from '@/shared/components';
import { useIsShortWindow } from '@/shared/hooks';

import { useIdentityCreation } from '../hooks/useIdentityCreation';
import { styles } from './styles/WelcomeScreen.styles';

// The first route of a new navigator has no transition, as after an erase.
const ENTERING_ANIMATION = FadeIn.duration(400).reduceMotion(ReduceMotion.Never);

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { isCreating, createIdentity } = useIdentityCreation();
  const isShortWindow = useIsShortWindow();

  const footer = (
    <>
      <Button label="Begin" isLoading={isCreating} onPress={createIdentity} />
      <Button
        label="How Sotto keeps it private"
        variant="text"
        onPress={() => navigation.navigate('Privacy')}
      />
    </>
  );

  return (
    <Animated.View entering={ENTERING_ANIMATION} style={styles.container}>
      <Screen footer={footer}>
        <View style={[styles.content, isShortWindow && styles.compactGap]}>
          <View style={[styles.header, isShortWindow && styles.compactGap]}>
            <SealLogo size={isShortWindow ? 72 : 112} />
            <HeadingBlock
              size="large"
              title="Sotto"
              description="One person. One private conversation."
            />
          </View>
          <View style={[styles.features, isShortWindow && styles.compactGap]}>
            <FeatureRow
              icon="heart-outline"
              title="Only the two of you"
              description={'No contacts, groups, strangers\u00A0or\u00A0feed.'}
            />
            <FeatureRow
              icon="lock-closed-outline"
              title="Sealed end to end"
              description={'Nobody else can open it, not\u00A0even\u00A0us.'}
            />
            <FeatureRow
              icon="phone-portrait-outline"
              title="Kept on your phones"
              description={'No number, no account, no\u00A0cloud\u00A0copy.'}
            />
          </View>
        </View>
      </Screen>
    </Animated.View>
  );
}
