import { useStore } from '@nanostores/react';

import type { PermissionName } from '@/platform';
import type { IconName } from '@/shared/components';

import type { FakeDevice } from '../adapters';
import { SwitchControl } from './ControlRows';

const PERMISSION_ROWS: { name: PermissionName; icon: IconName; label: string }[] = [
  { name: 'notifications', icon: 'notifications-outline', label: 'Notifications' },
  { name: 'camera', icon: 'camera-outline', label: 'Camera' },
  { name: 'microphone', icon: 'mic-outline', label: 'Microphone' },
  { name: 'photoLibrary', icon: 'image-outline', label: 'Photo library' },
];

export function PermissionControls({ device }: { device: FakeDevice }) {
  const { permissions } = device;
  const statuses = useStore(permissions.statuses);

  return (
    <div className="control-group">
      {PERMISSION_ROWS.map(({ name, icon, label }) => (
        <SwitchControl
          key={name}
          icon={icon}
          label={label}
          isOn={statuses[name] === 'granted'}
          onChange={(isOn) => permissions.statuses.setKey(name, isOn ? 'granted' : 'denied')}
        />
      ))}
    </div>
  );
}
