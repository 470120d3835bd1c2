import { ListRow, ListSection } from '@/shared/components';
import { useNotificationPermission } from '@/shared/hooks';

import { AppearanceRow } from './AppearanceRow';

const FOOTER_BY_PERMISSION = {
  granted: 'A notification only ever reads “New knock”.',
  undetermined: 'Tap Notifications to turn them on. They only ever read “New knock”.',
  denied: "Tap Notifications, then allow them in your phone's settings.",
};

export function GeneralSection({ onOpenPrivacy }: { onOpenPrivacy: () => void }) {
  const { permission, enableNotifications } = useNotificationPermission();
  const isGranted = permission === 'granted';

  return (
    <ListSection title="General" footer={permission ? FOOTER_BY_PERMISSION[permission] : undefined}>
      <AppearanceRow />
      <ListRow icon="shield-checkmark-outline" label="Privacy" onPress={onOpenPrivacy} />
      {permission && (
        <ListRow
          icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
          label="Notifications"
          value={isGranted ? 'On' : 'Off'}
          onPress={isGranted ? undefined : enableNotifications}
        />
      )}
    </ListSection>
  );
}
