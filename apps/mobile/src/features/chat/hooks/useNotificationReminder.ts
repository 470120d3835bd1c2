import { useStore } from '@nanostores/react';

import { useNotificationPermission, useSession, useWriteFailureReporter } from '@/shared/hooks';

export function useNotificationReminder() {
  const { notifications } = useSession();
  const reportFailure = useWriteFailureReporter();
  const { permission, enableNotifications } = useNotificationPermission();
  const isDismissed = useStore(notifications.isReminderDismissed);

  function dismissReminder() {
    reportFailure(notifications.dismissReminder(), "That couldn't be saved.");
  }

  const isPermissionMissing = permission === 'denied' || permission === 'undetermined';
  return { isVisible: isPermissionMissing && !isDismissed, enableNotifications, dismissReminder };
}
