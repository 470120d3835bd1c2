import {
  addPushTokenListener,
  AndroidImportance,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type DevicePushToken,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications, PushToken } from '../notifications';

/** Must equal `defaultChannel` in app.config.ts and the channel that the relay sends to. */
const CHANNEL_ID = 'messages';

/** Idempotent: Android keeps the user's settings for a channel that already exists. */
export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Knocks',
    importance: AndroidImportance.HIGH,
  });
}

function toPushToken(token: DevicePushToken): PushToken {
  return { platform: token.type === 'ios' ? 'ios' : 'android', value: String(token.data) };
}

/** Uses device tokens only: `getExpoPushTokenAsync` would register with Expo's servers. */
export function createNotifications(): Notifications {
  // The handler runs only in the foreground, where the message itself arrives from the relay.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPushToken() {
      // Android 12 and earlier have no permission prompt, which would have created the channel.
      await createNotificationChannel();
      return toPushToken(await getDevicePushTokenAsync());
    },

    onPushToken(listener) {
      const subscription = addPushTokenListener((token) => listener(toPushToken(token)));
      return () => subscription.remove();
    },

    async clearNotifications() {
      await dismissAllNotificationsAsync();
      await setBadgeCountAsync(0);
    },
  };
}
