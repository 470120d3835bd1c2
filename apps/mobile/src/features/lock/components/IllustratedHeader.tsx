import { View } from 'react-native';

import { Halo, HeadingBlock, Icon, type IconName } from '@/shared/components';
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
      <HeadingBlock title={title} description={description} />
    </View>
  );
}
