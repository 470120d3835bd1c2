import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';
import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';
import { createNotificationChannel } from './notifications';

interface PermissionApi {
  getPermission(): Promise<PermissionResponse>;
  requestPermission(): Promise<PermissionResponse>;
}

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  notifications: {
    getPermission: () => ExpoNotifications.getPermissionsAsync(),
    async requestPermission() {
      // Android 13 shows the prompt only to an app that has a channel.
      await createNotificationChannel();
      return ExpoNotifications.requestPermissionsAsync();
    },
  },
};

// Android reports `denied` for notifications before the first prompt, so `canAskAgain` decides.
function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === ExpoPermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const permissions: Permissions = {
  getStatus: (name) => PERMISSION_APIS[name].getPermission().then(toPermissionStatus),
  requestPermission: (name) => PERMISSION_APIS[name].requestPermission().then(toPermissionStatus),
  openSystemSettings: () => Linking.openSettings(),
};
