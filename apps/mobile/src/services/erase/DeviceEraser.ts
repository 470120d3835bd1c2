import { Mutex } from 'async-mutex';

import type { PlatformAdapters } from '@/platform';
import type { ErasedDevice, FinalEnvelope, SecureItems } from '@/storage';

import { ATTACHMENTS_DIRECTORY } from '../attachments/EncryptedFile';
import { BackgroundWorker } from '../shared/BackgroundWorker';
import { runOnAbort } from '../shared/runOnAbort';
import { deleteRelayDevice } from './deleteRelayDevice';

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
  private cleanupController: AbortController | null = null;

  constructor(private readonly options: DeviceEraserOptions) {}

  /** Starts or restarts the deletion of every recorded device at the relay. */
  startRelayCleanup(): void {
    const { clock, networkMonitor } = this.options.adapters;
    this.stopRelayCleanup();
    this.cleanupController = new AbortController();
    const stopSignal = this.cleanupController.signal;
    const worker = new BackgroundWorker({ clock, stopSignal }, () =>
      this.deleteRelayDevices(stopSignal),
    );
    runOnAbort(stopSignal, [networkMonitor.isConnected.subscribe(() => worker.schedule())]);
  }

  stopRelayCleanup(): void {
    this.cleanupController?.abort();
  }

  async wasEraseInterrupted(): Promise<boolean> {
    const credentials = await this.options.secureItems.credentials.read();
    const records = await this.readRecords();
    return records.some((record) => record.deviceId === credentials?.deviceId);
  }

  /** The database must be closed. Safe to repeat. */
  async eraseLocalData(finalEnvelope?: FinalEnvelope): Promise<void> {
    const { secureItems, adapters } = this.options;
    await this.mutex.runExclusive(async () => {
      await this.addRecord(finalEnvelope).catch(async () => {
        // A full disk must not prevent the erase, and deleting the data makes room for the record.
        await this.deleteFiles();
        await this.addRecord(finalEnvelope);
      });
      await secureItems.storeKeyRecord.delete();
      await adapters.biometrics.deleteKey();
      await secureItems.encryptedSessionKey.delete();
      await secureItems.encryptedDeviceKeyPair.delete();
      await secureItems.appearance.delete();
      await this.deleteFiles();
      // A notification holds no content, so a failure here must not block the erase.
      await adapters.notifications.clearNotifications().catch(() => {});
      // Last, because credentials that have a record mark the erase as unfinished.
      await secureItems.credentials.delete();
    });
    this.startRelayCleanup();
  }

  private async deleteFiles(): Promise<void> {
    const { sqlDatabase, privateFiles, temporaryFiles } = this.options.adapters;
    await sqlDatabase.delete();
    await privateFiles.deleteDirectory(ATTACHMENTS_DIRECTORY);
    await temporaryFiles.deleteAllFiles();
  }

  private async deleteRelayDevices(signal: AbortSignal): Promise<boolean> {
    if (!this.options.adapters.networkMonitor.isConnected.get()) return false;
    const records = await this.mutex.runExclusive(() => this.readRecords());
    // An unfinished erase needs its record to resume.
    if (records.length === 0 || (await this.wasEraseInterrupted())) return false;

    // A record can wait for days for the peer's quota, and must not block the others.
    const results = await Promise.allSettled(
      records.map(async (record) => {
        await deleteRelayDevice(this.options, record, signal);
        await this.mutex.runExclusive(() => this.removeRecord(record.deviceId));
      }),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    return false;
  }

  private async readRecords(): Promise<ErasedDevice[]> {
    return (await this.options.secureItems.erasedDevices.read()) ?? [];
  }

  private async addRecord(finalEnvelope?: FinalEnvelope): Promise<void> {
    const { secureItems } = this.options;
    const credentials = await secureItems.credentials.read();
    if (!credentials || (await this.wasEraseInterrupted())) return;
    await secureItems.erasedDevices.write([
      ...(await this.readRecords()),
      { ...credentials, finalEnvelope },
    ]);
  }

  private async removeRecord(deviceId: string): Promise<void> {
    const { erasedDevices } = this.options.secureItems;
    const records = (await this.readRecords()).filter((record) => record.deviceId !== deviceId);
    await (records.length > 0 ? erasedDevices.write(records) : erasedDevices.delete());
  }
}
