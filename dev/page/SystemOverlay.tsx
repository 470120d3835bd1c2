import './styles/SystemOverlay.css';

import { useStore } from '@nanostores/react';

import { SealLogo } from '@/shared/components';

import type { FakeDevice } from '../adapters';
import { NotificationTray } from './NotificationTray';
import { buildStatusBarMask } from './statusBarMask';

/** What the operating system draws: the home screen, the status bar and the home indicator. */
export function SystemOverlay({ device }: { device: FakeDevice }) {
  const isConnected = useStore(device.isConnected);
  const visibility = useStore(device.visibility);

  return (
    <>
      {visibility === 'background' && (
        <div className="home-screen">
          <button aria-label="Open Sotto" onClick={() => device.visibility.set('active')}>
            <span className="home-screen-icon">
              <SealLogo size={46} />
            </span>
            Sotto
          </button>
          <NotificationTray device={device} />
        </div>
      )}
      <div className="status-bar" style={{ maskImage: buildStatusBarMask(isConnected) }} />
      <div className="home-indicator" />
    </>
  );
}
