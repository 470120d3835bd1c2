import { View } from 'react-native';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { styles } from './styles/FormHeader.styles';

export function FormHeader({ title, description }: { title: string; description: string }) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={isShortWindow ? styles.compactHeader : styles.header}>
      <AppText role="heading" variant={isShortWindow ? 'subtitle' : 'title'}>
        {title}
      </AppText>
      <AppText variant={isShortWindow ? 'secondary' : 'body'} color="textMuted">
        {description}
      </AppText>
    </View>
  );
}
