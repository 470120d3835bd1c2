import type { Page } from '@playwright/test';

import type { SqlValue } from '@/platform';

import type { Faults, StorageEntry } from '../../dev/adapters';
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
  async replaceDevice(entries: StorageEntry[]): Promise<void> {
    await this.page.evaluate((entries) => window.deviceControls.replaceDevice(entries), entries);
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

  queryDatabase(sql: string): Promise<SqlValue[][]> {
    return this.page.evaluate((sql) => window.deviceControls.device.queryDatabase(sql), sql);
  }

  /** Returns `database`, and a `secure-storage/<key>` for each stored item. */
  readStorageKeys(): Promise<string[]> {
    return this.page.evaluate(async () => {
      const entries = await window.deviceControls.device.readStorage();
      return entries.map(([key]) => key);
    });
  }
}
