import { View } from 'react-native';

import { Notice } from '@/shared/components';

import { styles } from './styles/ActionFailureNotice.styles';

export function ActionFailureNotice() {
  return (
    <View style={styles.container}>
      <Notice
        tone="danger"
        message="That couldn't be saved, so nothing has changed. Free up some space and try again."
      />
    </View>
  );
}
