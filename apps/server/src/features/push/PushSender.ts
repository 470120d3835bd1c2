import type { PushToken } from '../../contract/http.js';

export type PushResult =
  | { status: 'sent' }
  | { status: 'unregistered' }
  /** `reason` is the platform's error code. It is logged, so it must not quote the request. */
  | { status: 'rejected'; reason: string };

/** The client of one platform's push service. */
export interface PushSender {
  /** Throws on a network error or a timeout. */
  sendNotification(deviceToken: string): Promise<PushResult>;
}

/** A platform without credentials has no sender. */
export type PushSenders = Partial<Record<PushToken['platform'], PushSender>>;
