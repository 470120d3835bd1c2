import { PermissionStatus as ExpoPermissionStatus, type PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';
import { createNotificationChannel } from './notifications';

type PermissionState = Pick<PermissionResponse, 'status' | 'canAskAgain'>;

interface PermissionApi {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

const NOT_REQUIRED: PermissionState = { status: ExpoPermissionStatus.GRANTED, canAskAgain: false };

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  notifications: {
    getPermission: () => ExpoNotifications.getPermissionsAsync(),
    async requestPermission() {
      // Android 13 shows the prompt only to an app that has a channel.
      await createNotificationChannel();
      return ExpoNotifications.requestPermissionsAsync();
    },
  },
  camera: {
    getPermission: getCameraPermissionsAsync,
    requestPermission: requestCameraPermissionsAsync,
  },
  microphone: {
    getPermission: getRecordingPermissionsAsync,
    requestPermission: requestRecordingPermissionsAsync,
  },
  // The system pickers run in another process and share only the selection. The library's request
  // would ask for every photo, and for write access before Android 13.
  photoLibrary: {
    getPermission: async () => NOT_REQUIRED,
    requestPermission: async () => NOT_REQUIRED,
  },
};

let pendingRequestCount = 0;

export function isPermissionRequestPending(): boolean {
  return pendingRequestCount > 0;
}

// Android reports `denied` for notifications before the first prompt, so `canAskAgain` decides.
function toPermissionStatus({ status, canAskAgain }: PermissionState): PermissionStatus {
  if (status === ExpoPermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  return toPermissionStatus(await PERMISSION_APIS[name].getPermission());
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  // On Android, even a request that shows no prompt pauses the activity.
  if ((await getStatus(name)) === 'granted') return 'granted';
  pendingRequestCount += 1;
  try {
    // A `denied` permission is still requested: Expo also reports a dismissed prompt that way.
    return toPermissionStatus(await PERMISSION_APIS[name].requestPermission());
  } finally {
    pendingRequestCount -= 1;
  }
}

export const permissions: Permissions = {
  getStatus,
  requestPermission,
  openSystemSettings: () => Linking.openSettings(),
};
