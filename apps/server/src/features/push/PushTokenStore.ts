import { and, eq } from 'drizzle-orm';

import type { PushToken } from '../../contract/http.js';
import type { Database } from '../../shared/database/client.js';
import { devices } from '../../shared/database/schema.js';
import { findDevice } from '../devices/repository.js';

/** Keeps each push token in its device's row, so that deleting the device deletes the token. */
export class PushTokenStore {
  constructor(private readonly database: Database) {}

  async findToken(deviceId: string): Promise<PushToken | null> {
    const device = await findDevice(this.database, deviceId);
    return device?.pushToken ?? null;
  }

  async saveToken(deviceId: string, pushToken: PushToken | null): Promise<void> {
    await this.database.update(devices).set({ pushToken }).where(eq(devices.id, deviceId));
  }

  /** Has no effect if the device has replaced `pushToken` in the meantime. */
  async removeToken(deviceId: string, pushToken: PushToken): Promise<void> {
    await this.database
      .update(devices)
      .set({ pushToken: null })
      .where(and(eq(devices.id, deviceId), eq(devices.pushToken, pushToken)));
  }
}
