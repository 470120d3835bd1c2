import Constants from 'expo-constants';
import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { ListRow, ListSection, Screen } from '@/shared/components';
import { useConversation } from '@/shared/hooks';
import { formatFingerprint } from '@/shared/utils';

import { PairingSummaryCard } from '../components/PairingSummaryCard';
import { styles } from './styles/SettingsScreen.styles';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { pairing } = useConversation();

  return (
    <Screen title="Settings" gutter="settings" onBack={() => navigation.goBack()}>
      <View style={styles.sections}>
        <PairingSummaryCard sealedAt={pairing.sealedAt} />
        <ListSection
          title="Conversation"
          footer="Your messages are sealed end to end. Your history is kept only on your two phones."
        >
          <ListRow
            icon="finger-print"
            label="Safety fingerprint"
            value={formatFingerprint(pairing.fingerprint)}
            onPress={() => navigation.navigate('Fingerprint')}
          />
        </ListSection>
        <ListSection title="About">
          <ListRow
            icon="information-circle-outline"
            label="Version"
            value={Constants.expoConfig?.version}
          />
        </ListSection>
      </View>
    </Screen>
  );
}
