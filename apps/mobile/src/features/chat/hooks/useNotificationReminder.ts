import { useStore } from '@nanostores/react';

import { useSession, useToast } from '@/shared/hooks';

export function useNotificationReminder() {
  const { notifications } = useSession();
  const { showErrorToast } = useToast();
  const permission = useStore(notifications.permission);
  const isDismissed = useStore(notifications.isReminderDismissed);

  function enableNotifications() {
    notifications.enableNotifications().catch(() => {
      showErrorToast("That didn't work. Turn on notifications in this phone's settings.");
    });
  }

  function dismissReminder() {
    notifications.dismissReminder().catch(() => {
      showErrorToast("That couldn't be saved. Check that this phone has free space.");
    });
  }

  const isPermissionMissing = permission === 'denied' || permission === 'undetermined';
  return { isVisible: isPermissionMissing && !isDismissed, enableNotifications, dismissReminder };
}
