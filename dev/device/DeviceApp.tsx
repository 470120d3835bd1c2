import './styles/device.css';

import { useStore } from '@nanostores/react';

import { App } from '@/App';

import type { DeviceControls } from './DeviceControls';

interface DeviceAppProps {
  controls: DeviceControls;
  relayUrl: string;
}

export function DeviceApp({ controls, relayUrl }: DeviceAppProps) {
  const launch = useStore(controls.currentLaunch);
  if (!launch) return null;
  return <App key={launch.launchId} adapters={launch.adapters} relayUrl={relayUrl} />;
}
