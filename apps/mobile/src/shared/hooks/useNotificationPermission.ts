import { useStore } from '@nanostores/react';

import { useSession } from './useSession';
import { useToast } from './useToast';

export function useNotificationPermission() {
  const { notifications } = useSession();
  const { showErrorToast } = useToast();

  function enableNotifications() {
    notifications.enableNotifications().catch(() => {
      showErrorToast("That didn't work. Turn on notifications in this phone's settings.");
    });
  }

  return { permission: useStore(notifications.permission), enableNotifications };
}
