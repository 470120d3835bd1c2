import './styles/device.css';

import { useStore } from '@nanostores/react';

import { App } from '@/App';

import type { DeviceControls } from './DeviceControls';

export function DeviceApp({ controls }: { controls: DeviceControls }) {
  const launch = useStore(controls.currentLaunch);
  if (!launch) return null;
  return <App key={launch.launchId} adapters={launch.adapters} relayUrl={controls.relayUrl} />;
}
