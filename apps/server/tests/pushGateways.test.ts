import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import { drizzle } from 'drizzle-orm/node-postgres';

import { FakePushGateway } from '../dev/FakePushGateway.js';
import { NotificationLog } from '../dev/NotificationLog.js';
import type { PushToken } from '../src/contract/http.js';
import { upsertDevice } from '../src/features/devices/repository.js';
import { PlatformPushGateway } from '../src/features/push/PlatformPushGateway.js';
import type { PushGateway } from '../src/features/push/PushGateway.js';
import type { PushSender } from '../src/features/push/PushSender.js';
import { PushTokenStore } from '../src/features/push/PushTokenStore.js';
import { createPool } from '../src/shared/database/client.js';
import { createLogger } from '../src/shared/utils/logger.js';
import { TestDatabase } from './support/TestDatabase.js';

const IOS_TOKEN: PushToken = { platform: 'ios', value: 'apns-token' };

const testDatabase = new TestDatabase();
const pool = createPool(testDatabase.url, createLogger('silent'));
const database = drizzle(pool);
const tokens = new PushTokenStore(database);

beforeAll(() => testDatabase.create());
afterAll(async () => {
  await pool.end();
  await testDatabase.drop();
});

async function registerDevice(gateway: PushGateway, token: PushToken | null): Promise<string> {
  const id = randomUUID();
  await upsertDevice(database, { id, tokenHash: randomUUID(), lastSeenAt: new Date() });
  await gateway.register(id, token);
  return id;
}

describe('PlatformPushGateway', () => {
  function createIosGateway() {
    const logLines: string[] = [];
    const logger = createLogger('info', { write: (line) => logLines.push(line) });
    const sendNotification = jest.fn<PushSender['sendNotification']>();
    sendNotification.mockResolvedValue({ status: 'sent' });
    const gateway = new PlatformPushGateway(tokens, { ios: { sendNotification } }, logger);
    return { gateway, sendNotification, logLines };
  }

  it("passes the registered token to its platform's sender", async () => {
    const { gateway, sendNotification } = createIosGateway();
    const deviceId = await registerDevice(gateway, IOS_TOKEN);

    await gateway.notify(deviceId);

    expect(sendNotification.mock.calls).toEqual([[IOS_TOKEN.value]]);
  });

  it.each<[string, PushToken | null]>([
    ['without a token', null],
    ['whose platform has no sender', { platform: 'android', value: 'fcm-token' }],
  ])('skips a device %s', async (_description, token) => {
    const { gateway, sendNotification } = createIosGateway();
    const deviceId = await registerDevice(gateway, token);

    await gateway.notify(deviceId);

    expect(sendNotification).not.toHaveBeenCalled();
  });

  it('removes an unregistered token', async () => {
    const { gateway, sendNotification } = createIosGateway();
    const deviceId = await registerDevice(gateway, IOS_TOKEN);
    sendNotification.mockResolvedValue({ status: 'unregistered' });

    await gateway.notify(deviceId);

    expect(await tokens.findToken(deviceId)).toBeNull();
  });

  it('keeps a token that replaced the unregistered one during the request', async () => {
    const { gateway, sendNotification } = createIosGateway();
    const deviceId = await registerDevice(gateway, IOS_TOKEN);
    const newToken = { ...IOS_TOKEN, value: 'new-apns-token' };
    sendNotification.mockImplementation(async () => {
      await gateway.register(deviceId, newToken);
      return { status: 'unregistered' };
    });

    await gateway.notify(deviceId);

    expect(await tokens.findToken(deviceId)).toEqual(newToken);
  });

  it('keeps the token after a rejected request', async () => {
    const { gateway, sendNotification } = createIosGateway();
    const deviceId = await registerDevice(gateway, IOS_TOKEN);
    sendNotification.mockResolvedValue({ status: 'rejected', reason: 'BadDeviceToken' });

    await gateway.notify(deviceId);

    expect(await tokens.findToken(deviceId)).toEqual(IOS_TOKEN);
  });

  it("logs a rejection's reason without the device id or the token", async () => {
    const { gateway, sendNotification, logLines } = createIosGateway();
    const deviceId = await registerDevice(gateway, IOS_TOKEN);
    sendNotification.mockResolvedValue({ status: 'rejected', reason: 'BadDeviceToken' });

    await gateway.notify(deviceId);

    const logText = logLines.join('');
    expect(logText).toContain('"reason":"BadDeviceToken"');
    expect(logText).not.toContain(deviceId);
    expect(logText).not.toContain(IOS_TOKEN.value);
  });
});

describe('FakePushGateway', () => {
  it('records a notification under the registered token', async () => {
    const notificationLog = new NotificationLog();
    const gateway = new FakePushGateway(tokens, notificationLog);
    const deviceId = await registerDevice(gateway, IOS_TOKEN);

    await gateway.notify(deviceId);

    expect(notificationLog.listNotifications(IOS_TOKEN.value)).toEqual([
      { id: 1, body: 'New knock' },
    ]);
  });

  it('records nothing after the token is removed', async () => {
    const notificationLog = new NotificationLog();
    const gateway = new FakePushGateway(tokens, notificationLog);
    const deviceId = await registerDevice(gateway, IOS_TOKEN);
    await gateway.register(deviceId, null);

    await gateway.notify(deviceId);

    expect(notificationLog.listNotifications(IOS_TOKEN.value)).toEqual([]);
  });
});
