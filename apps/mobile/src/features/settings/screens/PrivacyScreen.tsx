import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { FeatureRow, ListSection, Screen } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { PRIVACY_SECTIONS } from '../utils/privacySections';
import { buildStyles } from './styles/PrivacyScreen.styles';

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>) {
  const styles = useStyles(buildStyles);

  return (
    <Screen title="Privacy" gutter="settings" onBack={() => navigation.goBack()}>
      <View style={styles.sections}>
        {PRIVACY_SECTIONS.map(({ title, items }) => (
          <ListSection key={title} title={title}>
            {items.map((item) => (
              <View key={item.title} accessible style={styles.item}>
                <FeatureRow {...item} />
              </View>
            ))}
          </ListSection>
        ))}
      </View>
    </Screen>
  );
}
