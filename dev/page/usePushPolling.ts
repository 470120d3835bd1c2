import { useEffect } from 'react';

import type { DeviceControls } from '../device/DeviceControls';

const POLL_INTERVAL_MS = 1000;

export function usePushPolling(controls: DeviceControls | undefined): void {
  useEffect(() => {
    // The app reports an unreachable relay, and the next poll retries.
    const timer = setInterval(() => void controls?.fetchPushes().catch(() => {}), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controls]);
}
