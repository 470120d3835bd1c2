import { MockApnsServer } from './support/MockApnsServer.js';
import { APNS_CREDENTIALS, decodeJwt } from './support/pushCredentials.js';

const DEVICE_TOKEN = 'ab'.repeat(32);

let server: MockApnsServer;

beforeEach(() => {
  server = new MockApnsServer();
  return server.start();
});
afterEach(() => server.stop());

describe('ApnsSender', () => {
  it('sends only the fixed text and a sound', async () => {
    const result = await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(result).toEqual({ status: 'sent' });
    expect(server.requests[0]?.body).toEqual({ aps: { alert: 'New knock', sound: 'default' } });
  });

  it('addresses an immediate alert to the device token and the bundle id', async () => {
    await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(server.requests[0]?.headers).toMatchObject({
      ':method': 'POST',
      ':path': `/3/device/${DEVICE_TOKEN}`,
      'apns-topic': APNS_CREDENTIALS.bundleId,
      'apns-push-type': 'alert',
      'apns-priority': '10',
    });
  });

  it('sets no expiration, so that APNs stores the alert for an offline device', async () => {
    await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(server.requests[0]?.headers).not.toHaveProperty('apns-expiration');
  });

  it('authenticates with a provider token that names the key and the team', async () => {
    await server.createSender().sendNotification(DEVICE_TOKEN);

    const providerToken = server.requests[0]?.headers.authorization?.replace('bearer ', '') ?? '';
    expect(decodeJwt(providerToken)).toMatchObject({
      header: { alg: 'ES256', kid: APNS_CREDENTIALS.keyId },
      claims: { iss: APNS_CREDENTIALS.teamId },
    });
  });

  it('escapes the device token in the request path', async () => {
    await server.createSender().sendNotification('a/b?c');

    expect(server.requests[0]?.headers[':path']).toBe('/3/device/a%2Fb%3Fc');
  });

  it.each(['Unregistered', 'ExpiredToken'])('reports 410 %s as unregistered', async (reason) => {
    server.response = { status: 410, reason };

    const result = await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(result).toEqual({ status: 'unregistered' });
  });

  it.each([
    [400, 'BadDeviceToken'],
    [400, 'DeviceTokenNotForTopic'],
    [403, 'InvalidProviderToken'],
    [503, 'ServiceUnavailable'],
  ])('reports %d %s as rejected', async (status, reason) => {
    server.response = { status, reason };

    const result = await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(result).toEqual({ status: 'rejected', reason });
  });

  it('throws when the request times out', async () => {
    server.response = null;

    const result = server.createSender({ requestTimeout: 50 }).sendNotification(DEVICE_TOKEN);

    await expect(result).rejects.toMatchObject({ cause: { message: 'apn write timeout' } });
  });
});
