import type { Logger } from 'pino';

import type { PushToken } from '../../contract/http.js';
import type { PushGateway } from './PushGateway.js';
import type { PushSenders } from './PushSender.js';
import type { PushTokenStore } from './PushTokenStore.js';

/** Sends through APNs or FCM, according to the platform of the device's token. */
export class PlatformPushGateway implements PushGateway {
  constructor(
    private readonly tokens: PushTokenStore,
    private readonly senders: PushSenders,
    private readonly logger: Logger,
  ) {}

  register(deviceId: string, token: PushToken | null): Promise<void> {
    return this.tokens.saveToken(deviceId, token);
  }

  async notify(deviceId: string): Promise<void> {
    const token = await this.tokens.findToken(deviceId);
    if (!token) return;
    const { platform, value } = token;
    const sender = this.senders[platform];
    if (!sender) return;

    const result = await sender.sendNotification(value);
    if (result.status === 'unregistered') {
      await this.tokens.removeToken(deviceId, token);
    } else if (result.status === 'rejected') {
      this.logger.warn({ platform, reason: result.reason }, 'push notification rejected');
    }
  }
}
