import { isEqual } from 'es-toolkit';
import { atom, computed, type ReadableAtom } from 'nanostores';

import type { PermissionStatus, PlatformAdapters, PushToken } from '@/platform';
import type { DeviceApi } from '@/relay';
import type { LocalDatabase } from '@/storage';

import { BackgroundWorker } from '../shared/BackgroundWorker';
import { runOnAbort } from '../shared/runOnAbort';

/** Keeps the relay's copy of the push token current, and the tray empty while the app is open. */
export class NotificationService {
  /** Null until it has been read. */
  readonly permission = atom<PermissionStatus | null>(null);
  /** Whether the user has closed Chat's reminder that notifications are off. */
  readonly isReminderDismissed: ReadableAtom<boolean>;

  private readonly worker: BackgroundWorker;
  private platformToken: PushToken | null = null;
  /** Undefined while the relay's copy is unknown. */
  private uploadedToken: PushToken | null | undefined;

  constructor(
    private readonly adapters: PlatformAdapters,
    private readonly deviceApi: DeviceApi,
    private readonly database: LocalDatabase,
    private readonly stopSignal: AbortSignal,
  ) {
    this.isReminderDismissed = computed(
      database.preferences,
      (preferences) => preferences.isNotificationReminderDismissed,
    );
    this.worker = new BackgroundWorker({ clock: adapters.clock, stopSignal }, () =>
      this.uploadChangedToken(),
    );
  }

  start(): void {
    const { notifications, networkMonitor, appStateMonitor } = this.adapters;
    runOnAbort(this.stopSignal, [
      notifications.onPushToken((token) => {
        this.platformToken = token;
        this.worker.schedule();
      }),
      this.permission.listen(() => this.worker.schedule()),
      networkMonitor.isConnected.listen(() => this.worker.schedule()),
      appStateMonitor.visibility.subscribe((visibility) => {
        // Messaging works without either step, and the next foreground repeats both.
        if (visibility === 'active') this.handleForeground().catch(() => {});
      }),
    ]);
  }

  async requestPermission(): Promise<void> {
    this.permission.set(await this.adapters.permissions.requestPermission('notifications'));
  }

  /** Shows the system prompt, or the system settings when the prompt is no longer available. */
  enableNotifications(): Promise<void> {
    return this.permission.get() === 'denied'
      ? this.adapters.permissions.openSystemSettings()
      : this.requestPermission();
  }

  dismissReminder(): Promise<void> {
    return this.database.runTransaction(({ preferences }) =>
      preferences.set('isNotificationReminderDismissed', true),
    );
  }

  /** Registers the device at the relay, or updates it, with the current push token. */
  async registerDevice(): Promise<void> {
    const token = this.getCurrentToken();
    // A registration that outlived an erase would create the deleted device again.
    await this.deviceApi.registerDevice(token, this.stopSignal);
    this.uploadedToken = token;
    this.worker.schedule();
  }

  private async handleForeground(): Promise<void> {
    this.permission.set(await this.adapters.permissions.getStatus('notifications'));
    await this.adapters.notifications.clearNotifications();
  }

  private async uploadChangedToken(): Promise<boolean> {
    const { notifications, networkMonitor } = this.adapters;
    const permission = this.permission.get();
    if (permission === null || !networkMonitor.isConnected.get()) return false;

    if (permission === 'granted') this.platformToken ??= await notifications.getPushToken();
    if (!isEqual(this.getCurrentToken(), this.uploadedToken)) await this.registerDevice();
    return false;
  }

  private getCurrentToken(): PushToken | null {
    return this.permission.get() === 'granted' ? this.platformToken : null;
  }
}
