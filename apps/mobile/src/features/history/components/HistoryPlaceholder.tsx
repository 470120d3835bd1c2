import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText, Halo, Icon, type IconName } from '@/shared/components';
import { useAnnouncement, useIsShortWindow } from '@/shared/hooks';

import { styles } from './styles/HistoryPlaceholder.styles';

interface HistoryPlaceholderProps {
  icon: IconName;
  title: string;
  description: string;
  action?: ReactNode;
}

/** Replaces a list that has nothing to display. */
export function HistoryPlaceholder({ icon, title, description, action }: HistoryPlaceholderProps) {
  const haloSize = useIsShortWindow() ? 96 : 132;
  useAnnouncement(`${title}. ${description}`);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Halo size={haloSize}>
        <Icon name={icon} size={haloSize / 3} color="primary" />
      </Halo>
      <AppText role="heading" variant="subtitle" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.description}>
        {description}
      </AppText>
      {action ? <View style={styles.action}>{action}</View> : null}
    </ScrollView>
  );
}
