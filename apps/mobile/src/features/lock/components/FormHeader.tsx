import { View } from 'react-native';

import { AppText } from '@/shared/components';
import { useIsShortWindow } from '@/shared/hooks';

import { styles } from './styles/PasscodeForm.styles';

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
