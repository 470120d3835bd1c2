import type { DeviceControls } from './DeviceControls';

const POLL_INTERVAL_MS = 1000;

export function pollPushes(controls: DeviceControls, relayUrl: string): void {
  setInterval(() => {
    const { isConnected, notifications } = controls.device;
    if (!isConnected.get()) return;
    // The app reports an unreachable relay, and the next poll retries.
    notifications.fetchPushes(relayUrl).catch(() => {});
  }, POLL_INTERVAL_MS);
}
