import Constants from 'expo-constants';
import { View } from 'react-native';

import { LockSection } from '@/features/lock';
import type { RootScreenProps } from '@/navigation/routes';
import { AppText, ListRow, ListSection, Screen } from '@/shared/components';
import { useConversation } from '@/shared/hooks';
import { formatFingerprint } from '@/shared/utils';

import { NotificationSection } from '../components/NotificationSection';
import { PairingSummaryCard } from '../components/PairingSummaryCard';
import { styles } from './styles/SettingsScreen.styles';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { pairing } = useConversation();

  return (
    <Screen title="Settings" gutter="settings" onBack={() => navigation.goBack()}>
      <View style={styles.sections}>
        <PairingSummaryCard sealedAt={pairing.sealedAt} />
        <LockSection />
        <ListSection title="Conversation">
          <ListRow
            icon="finger-print"
            label="Safety fingerprint"
            value={formatFingerprint(pairing.fingerprint)}
            onPress={() => navigation.navigate('Fingerprint')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListSection>
        <NotificationSection />
        <ListSection>
          <ListRow
            icon="flame-outline"
            label="End pairing"
            isDestructive
            onPress={() => navigation.navigate('Unpair')}
          />
        </ListSection>
        <AppText variant="caption" color="textMuted" align="center">
          Sotto {Constants.expoConfig?.version}
        </AppText>
      </View>
    </Screen>
  );
}
