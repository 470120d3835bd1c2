import { View } from 'react-native';

import { AppText, Button, FeatureRow, Screen, SealLogo } from '@/shared/components';
import { useIsShortWindow } from '@/shared/hooks';

import { useIdentityCreation } from '../hooks/useIdentityCreation';
import { styles } from './styles/WelcomeScreen.styles';

export function WelcomeScreen() {
  const { isCreating, createIdentity } = useIdentityCreation();
  const isShortWindow = useIsShortWindow();

  return (
    <Screen footer={<Button label="Begin" isLoading={isCreating} onPress={createIdentity} />}>
      <View style={styles.content}>
        <View style={styles.header}>
          <SealLogo size={isShortWindow ? 64 : 112} />
          <AppText role="heading" variant="display" style={!isShortWindow && styles.title}>
            Sotto
          </AppText>
          <AppText color="textMuted" align="center">
            One person. One private conversation.
          </AppText>
        </View>
        <View style={[styles.features, isShortWindow && styles.compactFeatures]}>
          <FeatureRow
            icon="heart-outline"
            title="Only the two of you"
            description="No contacts, groups, strangers or feed."
          />
          <FeatureRow
            icon="lock-closed-outline"
            title="Sealed end to end"
            description="Nobody else can open it, not even us."
          />
          <FeatureRow
            icon="phone-portrait-outline"
            title="Kept on your phones"
            description="No number, no account, no cloud copy."
          />
        </View>
      </View>
    </Screen>
  );
}
