import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { atom } from 'nanostores';

import type { Notifications, PushToken } from '@/platform';

const PUSH_TOKEN_LENGTH = 32;

interface PushNotification {
  id: string;
  body: string;
}

export class FakeNotifications implements Notifications {
  readonly pushToken = atom(generatePushToken());
  /** The displayed notifications, oldest first. */
  readonly tray = atom<PushNotification[]>([]);
  private receivedIds = new Set<string>();

  constructor(private readonly canDisplay: () => boolean) {}

  /** Pushes that reached the device, displayed or not. */
  get receivedCount(): number {
    return this.receivedIds.size;
  }

  rotatePushToken(): void {
    this.pushToken.set(generatePushToken());
  }

  /** Replaces APNs and FCM: receives the new pushes that the dev relay recorded for this token. */
  async fetchPushes(relayUrl: string): Promise<void> {
    const url = `${relayUrl}/dev/push-notifications?token=${this.pushToken.get().value}`;
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    const { notifications } = (await response.json()) as { notifications: PushNotification[] };
    const newNotifications = notifications.filter(({ id }) => !this.receivedIds.has(id));
    // Replaced and not extended, because a restarted relay reuses ids.
    this.receivedIds = new Set(notifications.map(({ id }) => id));
    if (newNotifications.length > 0 && this.canDisplay()) {
      this.tray.set([...this.tray.get(), ...newNotifications]);
    }
  }

  async getPushToken(): Promise<PushToken> {
    return this.pushToken.get();
  }

  onPushToken(listener: (token: PushToken) => void): () => void {
    return this.pushToken.listen((token) => listener(token));
  }

  async clearNotifications(): Promise<void> {
    this.tray.set([]);
  }
}

function generatePushToken(): PushToken {
  return { platform: 'ios', value: bytesToHex(randomBytes(PUSH_TOKEN_LENGTH)) };
}
