import './styles/NotificationTray.css';

import { useStore } from '@nanostores/react';

import { SealLogo } from '@/shared/components';

import type { FakeDevice } from '../adapters';

const MAX_VISIBLE_COUNT = 5;

export function NotificationTray({ device }: { device: FakeDevice }) {
  const notifications = useStore(device.notifications.tray);

  return (
    <div className="notification-tray" role="log" aria-label="Notifications">
      {notifications.slice(-MAX_VISIBLE_COUNT).map(({ id, body }) => (
        <button key={id} onClick={() => device.visibility.set('active')}>
          <span className="notification-icon">
            <SealLogo size={28} />
          </span>
          <span>
            <b>Sotto</b>
            {body}
          </span>
        </button>
      ))}
    </div>
  );
}
