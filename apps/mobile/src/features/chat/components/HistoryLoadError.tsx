import { View } from 'react-native';

import { Button, Notice } from '@/shared/components';

import { styles } from './styles/HistoryLoadError.styles';

export function HistoryLoadError({ onRetry }: { onRetry: () => void }) {
  return (
    <View style={styles.container}>
      <Notice
        tone="danger"
        title="Your messages couldn't be loaded"
        message="Nothing has been erased. They are still on this phone."
      />
      <Button label="Try again" variant="neutral" onPress={onRetry} />
    </View>
  );
}
