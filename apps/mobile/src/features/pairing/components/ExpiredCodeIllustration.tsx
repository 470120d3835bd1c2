import { View } from 'react-native';

import { Halo, Icon } from '@/shared/components';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { styles } from './styles/ExpiredCodeIllustration.styles';

export function ExpiredCodeIllustration() {
  const { isShort } = useLayoutSize();
  const haloSize = isShort ? 150 : 210;

  return (
    <View style={styles.container}>
      <Halo size={haloSize} hasRipple>
        <Icon name="hourglass-outline" size={haloSize / 3} color="accent" />
      </Halo>
    </View>
  );
}
