import Constants from 'expo-constants';
import { useCallback } from 'react';
import { View } from 'react-native';

import { LockSection } from '@/features/lock';
import type { RootScreenProps } from '@/navigation/routes';
import { AppText, ListRow, ListSection, Screen } from '@/shared/components';
import { useConversation, useHistoryQuery } from '@/shared/hooks';
import { formatByteSize, formatFingerprint } from '@/shared/utils';

import { DisappearingRow } from '../components/DisappearingRow';
import { GeneralSection } from '../components/GeneralSection';
import { PairingSummaryCard } from '../components/PairingSummaryCard';
import { TypingIndicatorRow } from '../components/TypingIndicatorRow';
import { styles } from './styles/SettingsScreen.styles';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { pairing, history } = useConversation();
  const loadMediaBytes = useCallback(() => history.getMediaBytes(), [history]);
  const { data: mediaBytes } = useHistoryQuery(loadMediaBytes);

  return (
    <Screen title="Settings" gutter="settings" onBack={() => navigation.goBack()}>
      <View style={styles.sections}>
        <PairingSummaryCard onPress={() => navigation.navigate('Nickname')} />
        <LockSection />
        <ListSection title="Conversation">
          <ListRow
            icon="finger-print"
            label="Safety fingerprint"
            value={formatFingerprint(pairing.fingerprint)}
            onPress={() => navigation.navigate('Fingerprint')}
          />
          <ListRow
            icon="images-outline"
            label="Media and storage"
            value={mediaBytes ? formatByteSize(mediaBytes) : undefined}
            onPress={() => navigation.navigate('MediaStorage')}
          />
          <ListRow
            icon="star-outline"
            label="Starred messages"
            onPress={() => navigation.navigate('Starred')}
          />
          <DisappearingRow />
          <TypingIndicatorRow />
        </ListSection>
        <GeneralSection onOpenPrivacy={() => navigation.navigate('Privacy')} />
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
