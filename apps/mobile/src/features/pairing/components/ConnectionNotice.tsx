import { View } from 'react-native';

import { Notice } from '@/shared/components';

import { usePairing } from '../hooks/usePairing';
import { styles } from './styles/ConnectionNotice.styles';

const NOTICES = {
  offline: { title: "You're offline", message: 'Connect to the internet to pair.' },
  unreachable: { title: "Can't reach Sotto", message: 'Trying again…' },
};

export function ConnectionNotice() {
  const { connectionStatus } = usePairing();
  if (connectionStatus === 'connected' || connectionStatus === 'connecting') return null;

  return (
    <View style={styles.container}>
      <Notice tone="warning" icon="cloud-offline-outline" {...NOTICES[connectionStatus]} />
    </View>
  );
}
