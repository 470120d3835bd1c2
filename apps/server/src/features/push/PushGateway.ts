import type { PushToken } from '../../contract/http.js';
import type { PushTokenStore } from './PushTokenStore.js';

export const PUSH_NOTIFICATION_BODY = 'New knock';

export interface PushGateway {
  /** Replaces the push token of a registered device; null removes it. */
  register(deviceId: string, token: PushToken | null): Promise<void>;
  /** Sends PUSH_NOTIFICATION_BODY to the device, if it has a push token. */
  notify(deviceId: string): Promise<void>;
}

/** Chosen by the entry point. The relay supplies `tokens`, because it owns the database pool. */
export type PushGatewayFactory = (tokens: PushTokenStore) => PushGateway;
