import { ScrollView } from 'react-native';

import { AppText, Halo, Icon, type IconName } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';

import { styles } from './styles/StatusPanel.styles';

interface StatusPanelProps {
  title: string;
  description: string;
  /** Without it, the panel is an error. */
  icon?: IconName;
}

/** Takes the place of a photo or video that cannot be displayed. */
export function StatusPanel({ title, description, icon }: StatusPanelProps) {
  useAnnouncement(`${title}. ${description}`);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Halo size={112}>
        <Icon name={icon ?? 'alert-circle-outline'} size={40} color={icon ? 'primary' : 'danger'} />
      </Halo>
      <AppText role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.description}>
        {description}
      </AppText>
    </ScrollView>
  );
}
