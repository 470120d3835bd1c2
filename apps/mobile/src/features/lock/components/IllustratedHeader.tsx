import { View } from 'react-native';

import { AppText, Halo, Icon, type IconName } from '@/shared/components';
import { useIsShortWindow } from '@/shared/hooks';

import { styles } from './styles/IllustratedHeader.styles';

interface IllustratedHeaderProps {
  icon: IconName;
  title: string;
  description: string;
}

export function IllustratedHeader({ icon, title, description }: IllustratedHeaderProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={isShortWindow ? styles.compactContainer : styles.container}>
      <Halo size={isShortWindow ? 96 : 168}>
        <Icon name={icon} size={isShortWindow ? 36 : 60} color="primary" />
      </Halo>
      <View style={styles.text}>
        <AppText role="heading" variant={isShortWindow ? 'subtitle' : 'title'} align="center">
          {title}
        </AppText>
        <AppText variant={isShortWindow ? 'secondary' : 'body'} color="textMuted" align="center">
          {description}
        </AppText>
      </View>
    </View>
  );
}
