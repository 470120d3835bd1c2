import apn, { type ProviderOptions } from '@parse/node-apn';

import { PUSH_REQUEST_TIMEOUT_MS } from '../../shared/config/timeouts.js';
import type { ApnsCredentials } from './credentials.js';
import { PUSH_NOTIFICATION_BODY } from './PushGateway.js';
import type { PushResult, PushSender } from './PushSender.js';

/** BadDeviceToken (400) is not equivalent: a wrong APNS_ENVIRONMENT causes it for valid tokens. */
const UNREGISTERED_STATUS = 410;

export class ApnsSender implements PushSender {
  private readonly provider: apn.Provider;
  private readonly bundleId: string;

  constructor(
    { key, keyId, teamId, bundleId, environment }: ApnsCredentials,
    providerOptions: ProviderOptions = {},
  ) {
    this.bundleId = bundleId;
    this.provider = new apn.Provider({
      token: { key, keyId, teamId },
      production: environment === 'production',
      requestTimeout: PUSH_REQUEST_TIMEOUT_MS,
      ...providerOptions,
    });
  }

  async sendNotification(deviceToken: string): Promise<PushResult> {
    const notification = new apn.Notification();
    notification.topic = this.bundleId;
    notification.pushType = 'alert';
    notification.alert = PUSH_NOTIFICATION_BODY;
    notification.sound = 'default';

    // The provider inserts the token, which a client chose, into the request path unescaped.
    const { failed } = await this.provider.send(notification, encodeURIComponent(deviceToken));
    const [failure] = failed;
    if (!failure) return { status: 'sent' };
    if (failure.status === UNREGISTERED_STATUS) return { status: 'unregistered' };
    if (failure.response) return { status: 'rejected', reason: failure.response.reason };
    throw new Error('APNs request failed', { cause: failure.error });
  }
}
