import { View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { styles } from './styles/IconTile.styles';

const ICON_SIZES = { regular: 24, small: 18 };

export type IconTone = 'primary' | 'secondary' | 'danger';

interface IconTileProps {
  icon: IconName;
  tone?: IconTone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'secondary', size = 'regular' }: IconTileProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.container, styles[size], { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={tone} />
    </View>
  );
}
