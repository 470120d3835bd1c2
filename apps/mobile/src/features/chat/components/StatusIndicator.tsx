import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Message } from '@/services';
import { Icon, type IconName } from '@/shared/components';
import { useIconScale } from '@/shared/hooks';
import type { ColorToken } from '@/theme';

import { useStatusCrossFade } from '../hooks/useStatusCrossFade';
import { STATUS_ICON_SIZE, styles } from './styles/StatusIndicator.styles';

const STATUS_LABELS: Record<Message['status'], string> = {
  queued: 'Queued',
  paused: 'Paused',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Failed',
};

const STATUS_ICONS: Record<Message['status'], { name: IconName; color: ColorToken; size: number }> =
  {
    queued: { name: 'time-outline', color: 'textMuted', size: STATUS_ICON_SIZE - 2 },
    paused: { name: 'pause', color: 'textMuted', size: STATUS_ICON_SIZE - 2 },
    sent: { name: 'checkmark', color: 'textMuted', size: STATUS_ICON_SIZE },
    delivered: { name: 'checkmark-done', color: 'secondary', size: STATUS_ICON_SIZE },
    failed: { name: 'alert-circle', color: 'danger', size: STATUS_ICON_SIZE },
  };

interface StatusIndicatorProps {
  message: Message;
  isOverMedia: boolean;
}

export function StatusIndicator({ message, isOverMedia }: StatusIndicatorProps) {
  const { previousStatus, fadeInStyle, fadeOutStyle } = useStatusCrossFade(message);
  const iconScale = useIconScale();

  function renderIcon(status: Message['status']) {
    const { name, color, size } = STATUS_ICONS[status];
    return <Icon name={name} size={size * iconScale} color={isOverMedia ? 'onPrimary' : color} />;
  }

  return (
    <View
      role="img"
      aria-label={STATUS_LABELS[message.status]}
      style={[styles.container, { width: STATUS_ICON_SIZE * iconScale }]}
    >
      <Animated.View style={[styles.layer, fadeOutStyle]}>
        {previousStatus && renderIcon(previousStatus)}
      </Animated.View>
      <Animated.View style={[styles.layer, fadeInStyle]}>
        {renderIcon(message.status)}
      </Animated.View>
    </View>
  );
}
