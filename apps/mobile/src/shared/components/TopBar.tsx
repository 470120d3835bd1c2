import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { styles } from './styles/TopBar.styles';

export interface TopBarProps {
  title?: string;
  onBack?: () => void;
}

export function TopBar({ title, onBack }: TopBarProps) {
  return (
    <View style={styles.container}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="headline" align="center" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.side} />
    </View>
  );
}
