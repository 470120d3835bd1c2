export interface PushToken {
  platform: 'ios' | 'android';
  value: string;
}

export interface Notifications {
  /** The APNs or FCM token. Rejects when the platform cannot issue one now. */
  getPushToken(): Promise<PushToken>;
  /** The platform can also call `listener` with an unchanged token. Returns its unsubscribe function. */
  onPushToken(listener: (token: PushToken) => void): () => void;
  /** Removes the app's notifications from the tray and clears its badge. */
  clearNotifications(): Promise<void>;
}
