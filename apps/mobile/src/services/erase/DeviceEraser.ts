import { Mutex } from 'async-mutex';

import type { PlatformAdapters } from '@/platform';
import { DeviceApi, HttpStatusError, type DeviceCredentials } from '@/relay';
import type { SecureItems } from '@/storage';

import { BackgroundWorker } from '../shared/BackgroundWorker';

interface DeviceEraserOptions {
  adapters: PlatformAdapters;
  secureItems: SecureItems;
  relayUrl: string;
}

/**
 * Erases this phone's data, then deletes the device at the relay in the background.
 * A record in `erasedDevices` carries both steps across a crash.
 */
export class DeviceEraser {
  private readonly mutex = new Mutex();
  private worker: BackgroundWorker | null = null;
  private unsubscribeFromNetwork: (() => void) | null = null;

  constructor(private readonly options: DeviceEraserOptions) {}

  /** Call only after an interrupted erase has been completed, because it drops the records. */
  startRelayCleanup(): void {
    const { clock, networkMonitor } = this.options.adapters;
    this.stopRelayCleanup();
    const worker = new BackgroundWorker(clock, () => this.deleteNextDevice());
    this.worker = worker;
    this.unsubscribeFromNetwork = networkMonitor.isConnected.subscribe(() => worker.schedule());
  }

  stopRelayCleanup(): void {
    this.unsubscribeFromNetwork?.();
    this.worker?.stop();
  }

  async wasEraseInterrupted({ deviceId }: DeviceCredentials): Promise<boolean> {
    const records = await this.readRecords();
    return records.some((record) => record.deviceId === deviceId);
  }

  /** The database must be closed. Safe to repeat. */
  async eraseLocalData(): Promise<void> {
    const { secureItems, adapters } = this.options;
    await this.mutex.runExclusive(async () => {
      const credentials = await secureItems.credentials.read();
      if (credentials && !(await this.wasEraseInterrupted(credentials))) {
        await secureItems.erasedDevices.write([...(await this.readRecords()), credentials]);
      }
      await secureItems.storeKeyRecord.delete();
      await secureItems.encryptedSessionKey.delete();
      await secureItems.encryptedDeviceKeyPair.delete();
      await adapters.sqlDatabase.delete();
      // Last, because credentials that have a record mark the erase as unfinished.
      await secureItems.credentials.delete();
    });
    this.worker?.schedule();
  }

  private async deleteNextDevice(): Promise<boolean> {
    const { adapters, relayUrl } = this.options;
    if (!adapters.networkMonitor.isConnected.get()) return false;
    const [record] = await this.mutex.runExclusive(() => this.readRecords());
    if (!record) return false;

    try {
      await new DeviceApi(relayUrl, record).deleteDevice();
    } catch (error) {
      const isFinal = error instanceof HttpStatusError && !error.isRetryable;
      if (!isFinal) throw error;
    }
    await this.mutex.runExclusive(() => this.removeRecord(record.deviceId));
    return true;
  }

  private async readRecords(): Promise<DeviceCredentials[]> {
    return (await this.options.secureItems.erasedDevices.read()) ?? [];
  }

  private async removeRecord(deviceId: string): Promise<void> {
    const { erasedDevices } = this.options.secureItems;
    const records = (await this.readRecords()).filter((record) => record.deviceId !== deviceId);
    await (records.length > 0 ? erasedDevices.write(records) : erasedDevices.delete());
  }
}
