import { Pressable, View } from 'react-native';

import { AppText, IconButton, InlineIcon } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { useNotificationReminder } from '../hooks/useNotificationReminder';
import { buildStyles } from './styles/Banner.styles';

export function NotificationBanner() {
  const styles = useStyles(buildStyles);
  const { isVisible, enableNotifications, dismissReminder } = useNotificationReminder();
  if (!isVisible) return null;

  return (
    <View style={[styles.banner, styles.notificationBanner]}>
      <InlineIcon name="notifications-off-outline" size={18} color="secondary" />
      <AppText color="secondary" maxFontSizeMultiplier={1.6} style={styles.message}>
        Notifications are off
      </AppText>
      <View style={styles.trailing}>
        <Pressable
          role="button"
          aria-label="Turn on notifications"
          onPress={enableNotifications}
          style={({ pressed }) => [styles.textButton, pressed && styles.pressed]}
        >
          <AppText variant="secondaryStrong" color="secondary" maxFontSizeMultiplier={1.6}>
            Turn on
          </AppText>
        </Pressable>
        <IconButton icon="close" label="Dismiss" color="secondary" onPress={dismissReminder} />
      </View>
    </View>
  );
}
