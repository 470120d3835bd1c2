import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../notifications';

const mockRemoveSubscription = jest.fn();

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addPushTokenListener: jest.fn(() => ({ remove: mockRemoveSubscription })),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'apns-token' }),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

it('presents nothing in the foreground', async () => {
  createNotifications();
  const handler = expoNotifications.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification({} as ExpoNotifications.Notification);

  expect(behavior).toEqual({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

it('returns the device token', async () => {
  const token = await createNotifications().getPushToken();

  expect(token).toEqual({ platform: 'ios', value: 'apns-token' });
});

it('creates the Android channel when a token is requested', async () => {
  Platform.OS = 'android';

  await createNotifications().getPushToken();

  expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith('messages', {
    name: 'Knocks',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
});

it('reports a changed token', () => {
  const listener = jest.fn();
  createNotifications().onPushToken(listener);
  const emitToken = expoNotifications.addPushTokenListener.mock.lastCall?.[0];

  emitToken?.({ type: 'android', data: 'fcm-token' });

  expect(listener).toHaveBeenCalledWith({ platform: 'android', value: 'fcm-token' });
});

it('removes the token subscription on unsubscribe', () => {
  const unsubscribe = createNotifications().onPushToken(jest.fn());

  unsubscribe();

  expect(mockRemoveSubscription).toHaveBeenCalledTimes(1);
});

it('clears the tray and the badge', async () => {
  await createNotifications().clearNotifications();

  expect(expoNotifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(expoNotifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
});
