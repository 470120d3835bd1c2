import type { PushToken } from '../src/contract/http.js';
import { PUSH_NOTIFICATION_BODY, type PushGateway } from '../src/features/push/PushGateway.js';
import type { PushTokenStore } from '../src/features/push/PushTokenStore.js';
import type { NotificationLog } from './NotificationLog.js';

/** Records each notification in `notificationLog` instead of sending it. */
export class FakePushGateway implements PushGateway {
  constructor(
    private readonly tokens: PushTokenStore,
    private readonly notificationLog: NotificationLog,
  ) {}

  register(deviceId: string, token: PushToken | null): Promise<void> {
    return this.tokens.saveToken(deviceId, token);
  }

  async notify(deviceId: string): Promise<void> {
    const token = await this.tokens.findToken(deviceId);
    if (token) this.notificationLog.addNotification(token.value, PUSH_NOTIFICATION_BODY);
  }
}
