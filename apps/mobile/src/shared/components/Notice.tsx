import { View } from 'react-native';

import { useTheme } from '@/theme';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { styles } from './styles/Notice.styles';

const TONES = {
  info: {
    color: 'secondary',
    background: 'secondaryContainer',
    defaultIcon: 'shield-checkmark-outline',
  },
  warning: {
    color: 'warning',
    background: 'warningContainer',
    defaultIcon: 'alert-circle-outline',
  },
  danger: { color: 'danger', background: 'dangerContainer', defaultIcon: 'warning-outline' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  message: string;
  title?: string;
  icon?: IconName;
}

export function Notice({ tone, message, title, icon }: NoticeProps) {
  const { colors } = useTheme();
  const { color, background, defaultIcon } = TONES[tone];
  const isAlert = tone !== 'info';
  const announcement = title === undefined ? message : `${title}. ${message}`;
  useAnnouncement(isAlert ? announcement : undefined);

  return (
    <View
      accessible
      role={isAlert ? 'alert' : undefined}
      style={[styles.container, { backgroundColor: colors[background] }]}
    >
      <InlineIcon name={icon ?? defaultIcon} size={20} color={color} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="secondaryStrong" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="secondary" color={color}>
          {message}
        </AppText>
      </View>
    </View>
  );
}
