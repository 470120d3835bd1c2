import { base64 } from '@scure/base';
import { atom } from 'nanostores';

import type { PlatformAdapters } from '@/platform';

import type { FakeDevice, PermissionStatuses, StorageEntry } from '../adapters';
import { createBrowserTestDevice } from '../adapters/createBrowserDevice';

declare global {
  interface Window {
    /** Set by the device page, for the two-phone page and for Playwright. */
    deviceControls: DeviceControls;
  }
}

interface Launch {
  launchId: number;
  adapters: PlatformAdapters;
}

/** Starts the app on a fake device. Every other control is on `device`. */
export class DeviceControls {
  /** Null while the app is not running. */
  readonly currentLaunch = atom<Launch | null>(null);
  private launchCount = 0;

  constructor(
    public device: FakeDevice,
    readonly relayUrl: string,
  ) {
    this.observeDevice();
  }

  /** Kills the app if it is running, then starts it in the foreground. */
  launchApp(): void {
    this.device.kill();
    this.device.visibility.set('active');
    this.launchCount += 1;
    this.currentLaunch.set({ launchId: this.launchCount, adapters: this.device.createAdapters() });
  }

  async hasDatabase(): Promise<boolean> {
    const entries = await this.device.readStorage();
    return entries.some(([key]) => key === 'database');
  }

  async resetStorage(entries: StorageEntry[] = []): Promise<void> {
    await this.device.replaceStorage(entries);
    this.launchApp();
  }

  /** Launches the app on a new test device with that storage, so tests can reuse a loaded page. */
  async replaceDevice(
    base64Entries: (readonly [key: string, value: string])[],
    permissions?: PermissionStatuses,
  ): Promise<void> {
    this.device.kill();
    this.device = createBrowserTestDevice();
    this.observeDevice();
    if (permissions) this.device.permissions.statuses.set(permissions);
    await this.device.replaceStorage(
      base64Entries.map(([key, value]) => [key, base64.decode(value)]),
    );
    this.launchApp();
  }

  /** Receives the pushes that the relay has recorded, unless the device is offline. */
  async fetchPushes(): Promise<void> {
    if (this.device.isConnected.get()) await this.device.notifications.fetchPushes(this.relayUrl);
  }

  private observeDevice(): void {
    this.device.isRunning.listen((isRunning) => {
      if (!isRunning) this.currentLaunch.set(null);
    });
  }
}
