import { useStore } from '@nanostores/react';

import { ListRow, ListSection } from '@/shared/components';
import { useSession, useToast } from '@/shared/hooks';

const FOOTER_BY_PERMISSION = {
  granted: 'A notification only ever reads “New knock”.',
  undetermined: 'Tap to turn them on. They only ever read “New knock”.',
  denied: "To turn them on, tap the row and allow notifications in your phone's settings.",
};

export function NotificationSection() {
  const { notifications } = useSession();
  const permission = useStore(notifications.permission);
  const { showErrorToast } = useToast();
  if (permission === null) return null;

  const isGranted = permission === 'granted';

  function enableNotifications() {
    notifications
      .enableNotifications()
      .catch(() =>
        showErrorToast("That didn't work. Allow notifications in your phone's settings."),
      );
  }

  return (
    <ListSection footer={FOOTER_BY_PERMISSION[permission]}>
      <ListRow
        icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
        label="Notifications"
        value={isGranted ? 'On' : 'Off'}
        onPress={isGranted ? undefined : enableNotifications}
      />
    </ListSection>
  );
}
