import type { Page } from '@playwright/test';

import type { BiometricType, PermissionName, PermissionStatus, SqlValue } from '@/platform';

import type { Faults, PermissionStatuses, StorageEntry } from '../../dev/adapters';
import { PhoneScreen } from './PhoneScreen';

/** One device page of the preview: its screen, and the controls of its fake device. */
export class Phone extends PhoneScreen {
  constructor(readonly page: Page) {
    super(page);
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
    await this.page.evaluate(
      ({ entries, permissions }) => window.deviceControls.replaceDevice(entries, permissions),
      { entries, permissions },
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
  countReceivedPushes(relayUrl: string): Promise<number> {
    return this.page.evaluate(async (relayUrl) => {
      const { notifications } = window.deviceControls.device;
      await notifications.fetchPushes(relayUrl);
      return notifications.receivedCount;
    }, relayUrl);
  }

  /** Returns the body of each notification in the tray. */
  readNotifications(): Promise<string[]> {
    return this.page.evaluate(() =>
      window.deviceControls.device.notifications.tray.get().map(({ body }) => body),
    );
  }

  queryDatabase(sql: string): Promise<SqlValue[][]> {
    return this.page.evaluate((sql) => window.deviceControls.device.queryDatabase(sql), sql);
  }

  /** Returns `database`, `biometric-key`, and a `secure-storage/<key>` for each stored item. */
  readStorageKeys(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const entries = await window.deviceControls.device.readStorage();
      return entries.map(([key]) => key);
    });
  }
}
