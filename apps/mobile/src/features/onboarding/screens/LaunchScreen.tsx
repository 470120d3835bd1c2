import { View } from 'react-native';

import { Screen, SealLogo } from '@/shared/components';

import { styles } from './styles/LaunchScreen.styles';

/** Matches the native splash screen, which covers it until the launch ends. */
export function LaunchScreen() {
  return (
    <Screen isCentered>
      <View style={styles.logo}>
        <SealLogo size={128} />
      </View>
    </Screen>
  );
}
