import { atom } from 'nanostores';

import type { PlatformAdapters } from '@/platform';

import type { FakeDevice, PermissionStatuses, StorageEntry } from '../adapters';
import { deriveLowCostArgon2id } from '../adapters/sodiumCrypto';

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
  device: FakeDevice;
  private launchCount = 0;

  constructor(private readonly createDevice: () => FakeDevice) {
    this.device = this.createObservedDevice();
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

  /** Launches the app on a new device that holds `entries`, so tests can reuse a loaded page. */
  async replaceDevice(entries: StorageEntry[], permissions?: PermissionStatuses): Promise<void> {
    this.device.kill();
    this.device = this.createObservedDevice();
    this.device.deriveArgon2id = deriveLowCostArgon2id;
    if (permissions) this.device.permissions.statuses.set(permissions);
    await this.device.replaceStorage(entries);
    this.launchApp();
  }

  private createObservedDevice(): FakeDevice {
    const device = this.createDevice();
    device.isRunning.listen((isRunning) => {
      if (!isRunning) this.currentLaunch.set(null);
    });
    return device;
  }
}
