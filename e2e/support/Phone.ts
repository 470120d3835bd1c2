import type { Page } from '@playwright/test';

import type { BiometricType, PermissionName, PermissionStatus, SqlValue } from '@/platform';

import type { Faults, MediaFile, PermissionStatuses, StorageEntry } from '../../dev/adapters';
import { METERING_INTERVAL_MS } from '../../dev/adapters/media/mediaBackend';
import { ChunkInterceptor } from './ChunkInterceptor';
import { PhoneScreen } from './PhoneScreen';
import { readSample, type SampleName } from './samples';

/** One device page of the preview: its screen, and the controls of its fake device. */
export class Phone extends PhoneScreen {
  private readonly chunkInterceptor: ChunkInterceptor;

  constructor(readonly page: Page) {
    super(page);
    this.chunkInterceptor = new ChunkInterceptor(page);
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    await this.page.evaluate((isOn) => window.deviceControls.device.isConnected.set(!isOn), isOn);
  }

  async moveToBackground(): Promise<void> {
    await this.page.evaluate(() => window.deviceControls.device.visibility.set('background'));
  }

  async moveToForeground(): Promise<void> {
    await this.page.evaluate(() => window.deviceControls.device.visibility.set('active'));
  }

  async kill(): Promise<void> {
    await this.page.evaluate(() => window.deviceControls.device.kill());
  }

  /** Kills the app if it is running, and launches it from what is in storage. */
  async relaunch(): Promise<void> {
    await this.page.evaluate(() => window.deviceControls.launchApp());
  }

  /** Launches the app on a new device that holds `entries`. */
  async replaceDevice(entries: StorageEntry[], permissions?: PermissionStatuses): Promise<void> {
    // Playwright serializes a string far faster than a Uint8Array.
    const base64Entries = entries.map(
      ([key, value]) => [key, Buffer.from(value).toString('base64')] as const,
    );
    await this.page.evaluate(
      ({ base64Entries, permissions }) =>
        window.deviceControls.replaceDevice(base64Entries, permissions),
      { base64Entries, permissions },
    );
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.page.evaluate(
      (durationMs) => window.deviceControls.device.clock.advance(durationMs),
      durationMs,
    );
  }

  async setClockSkew(skewMs: number): Promise<void> {
    await this.page.evaluate(
      (skewMs) => window.deviceControls.device.clock.setSkew(skewMs),
      skewMs,
    );
  }

  async setFault(name: keyof Faults, isOn: boolean): Promise<void> {
    await this.page.evaluate(
      ({ name, isOn }) => window.deviceControls.device.faults[name].set(isOn),
      { name, isOn },
    );
  }

  /** Invalidates the biometric key. The app reads the enrolment when it next becomes active. */
  async changeBiometricEnrolment(type: BiometricType | null): Promise<void> {
    await this.page.evaluate(
      (type) => window.deviceControls.device.biometrics.changeEnrolment(type),
      type,
    );
  }

  async setBiometricResult(result: 'accepted' | 'cancelled'): Promise<void> {
    await this.page.evaluate(
      (result) => window.deviceControls.device.biometrics.promptResult.set(result),
      result,
    );
  }

  countBiometricPrompts(): Promise<number> {
    return this.page.evaluate(() => window.deviceControls.device.biometrics.promptCount);
  }

  async setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
    await this.page.evaluate(
      ({ name, status }) => window.deviceControls.device.permissions.statuses.setKey(name, status),
      { name, status },
    );
  }

  async setPermissionAnswer(answer: 'granted' | 'denied'): Promise<void> {
    await this.page.evaluate(
      (answer) => window.deviceControls.device.permissions.promptAnswer.set(answer),
      answer,
    );
  }

  countSystemSettingsOpenings(): Promise<number> {
    return this.page.evaluate(() => window.deviceControls.device.permissions.settingsOpenCount);
  }

  readPushToken(): Promise<string> {
    return this.page.evaluate(
      () => window.deviceControls.device.notifications.pushToken.get().value,
    );
  }

  /** Includes the pushes that were not displayed. */
  countReceivedPushes(): Promise<number> {
    return this.page.evaluate(async () => {
      await window.deviceControls.fetchPushes();
      return window.deviceControls.device.notifications.receivedCount;
    });
  }

  /** Returns the body of each notification in the tray. */
  readNotifications(): Promise<string[]> {
    return this.page.evaluate(async () => {
      await window.deviceControls.fetchPushes();
      return window.deviceControls.device.notifications.tray.get().map(({ body }) => body);
    });
  }

  /** Sets the result of the next picker or camera. An empty list cancels it. */
  async setPickerFiles(files: (SampleName | MediaFile)[]): Promise<void> {
    await this.page.evaluate(
      (files) => window.deviceControls.device.mediaPicker.setNextFiles(files),
      files.map((file) => (typeof file === 'string' ? readSample(file) : file)),
    );
  }

  /** Like `setPickerFiles`, for one photo of zeros. It is allocated in the page, so can be large. */
  async setInvalidPickerPhoto(sizeBytes: number): Promise<void> {
    await this.page.evaluate((sizeBytes) => {
      const file = { bytes: new Uint8Array(sizeBytes), mediaType: 'image/jpeg' };
      window.deviceControls.device.mediaPicker.setNextFiles([file]);
    }, sizeBytes);
  }

  async setPickerHeldOpen(isOn: boolean): Promise<void> {
    await this.page.evaluate(
      (isOn) => window.deviceControls.device.mediaPicker.isHeldOpen.set(isOn),
      isOn,
    );
  }

  async setPickerMovesAppToBackground(isOn: boolean): Promise<void> {
    await this.page.evaluate(
      (isOn) => window.deviceControls.device.mediaPicker.movesAppToBackground.set(isOn),
      isOn,
    );
  }

  async setCompressionStalled(isOn: boolean): Promise<void> {
    await this.page.evaluate(
      (isOn) => window.deviceControls.device.mediaProcessor.isCompressionStalled.set(isOn),
      isOn,
    );
  }

  /** Simulates an incoming call. */
  async interruptRecording(): Promise<void> {
    await this.page.evaluate(() => window.deviceControls.device.audioRecorder.interruptRecording());
  }

  /** Adds `durationMs` to the duration that the recorder reports, but not to the audio. */
  async advanceRecording(durationMs: number): Promise<void> {
    await this.page.evaluate(
      (levels) => window.deviceControls.device.audioRecorder.emitLevels(levels),
      Array.from({ length: durationMs / METERING_INTERVAL_MS }, (_, index) => Math.sin(index) ** 2),
    );
  }

  isMicrophoneActive(): Promise<boolean> {
    return this.page.evaluate(() =>
      window.deviceControls.device.audioRecorder.isMicrophoneActive.get(),
    );
  }

  /** Leaves each upload and download of a chunk at `fromIndex` or later pending. */
  stallChunks({ fromIndex = 0 } = {}): Promise<void> {
    return this.chunkInterceptor.stallChunks(fromIndex);
  }

  resumeChunks(): Promise<void> {
    return this.chunkInterceptor.resumeChunks();
  }

  /** Returns the URI of each plaintext file. */
  listTemporaryFiles(): Promise<string[]> {
    return this.page.evaluate(() => window.deviceControls.device.temporaryFiles.listUris());
  }

  listPrivateFiles(): Promise<string[]> {
    return this.page.evaluate(() => window.deviceControls.device.privateFiles.listPaths());
  }

  queryDatabase(sql: string): Promise<SqlValue[][]> {
    return this.page.evaluate((sql) => window.deviceControls.device.queryDatabase(sql), sql);
  }

  /** Returns the keys that `FakeDevice.readStorage` describes. */
  readStorageKeys(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const entries = await window.deviceControls.device.readStorage();
      return entries.map(([key]) => key);
    });
  }
}
