import { View } from 'react-native';

import { useStyles } from '../hooks/useStyles';
import { getInitial } from '../utils/getInitial';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { buildStyles } from './styles/PeerAvatar.styles';

const CONTENT_SIZES = {
  regular: { textVariant: 'headline', iconSize: 20 },
  large: { textVariant: 'display', iconSize: 36 },
} as const;

interface PeerAvatarProps {
  /** Without one, the avatar shows a heart instead of an initial. */
  nickname: string | null;
  size?: keyof typeof CONTENT_SIZES;
}

export function PeerAvatar({ nickname, size = 'regular' }: PeerAvatarProps) {
  const styles = useStyles(buildStyles);
  const { textVariant, iconSize } = CONTENT_SIZES[size];

  return (
    <View aria-hidden testID="peer-avatar" style={[styles.container, styles[size]]}>
      {nickname ? (
        <AppText variant={textVariant} color="primary" allowFontScaling={false}>
          {getInitial(nickname)}
        </AppText>
      ) : (
        <Icon name="heart" size={iconSize} color="primary" />
      )}
    </View>
  );
}
