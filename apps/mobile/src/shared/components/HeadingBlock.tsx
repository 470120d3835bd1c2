import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { styles } from './styles/HeadingBlock.styles';

const TITLE_VARIANTS = { large: 'display', regular: 'title', small: 'subtitle' } as const;
const COMPACT_TITLE_VARIANTS = { large: 'title', regular: 'subtitle' } as const;

interface HeadingBlockProps {
  title: string;
  description: string;
  /** `regular` heads a screen, and `small` a dialog, a sheet or an empty list. */
  size?: keyof typeof TITLE_VARIANTS;
  align?: 'center' | 'auto';
  style?: StyleProp<ViewStyle>;
}

/** A title above its description. A screen's heading shrinks in a short window. */
export function HeadingBlock({
  title,
  description,
  size = 'regular',
  align = 'center',
  style,
}: HeadingBlockProps) {
  const isCompact = useIsShortWindow() && size !== 'small';
  const titleVariant = isCompact ? COMPACT_TITLE_VARIANTS[size] : TITLE_VARIANTS[size];

  return (
    <View style={[isCompact ? styles.compactContainer : styles.container, style]}>
      <AppText role="heading" variant={titleVariant} align={align}>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'secondary' : 'body'} color="textMuted" align={align}>
        {description}
      </AppText>
    </View>
  );
}
