import { View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile, type IconTone } from './IconTile';
import { styles } from './styles/FeatureRow.styles';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  description: string;
  tone?: IconTone;
  hasChevron?: boolean;
}

export function FeatureRow({
  icon,
  title,
  description,
  tone,
  hasChevron = false,
}: FeatureRowProps) {
  const isCompact = useIsNarrowWindow();

  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 'small' : 'regular'} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {description}
        </AppText>
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
      )}
    </View>
  );
}
