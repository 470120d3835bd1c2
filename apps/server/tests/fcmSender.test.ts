import { ACCESS_TOKEN, MockFcmServer } from './support/MockFcmServer.js';
import { decodeJwt, FCM_CREDENTIALS } from './support/pushCredentials.js';

const DEVICE_TOKEN = 'instance-id:registration-token';
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';

let server: MockFcmServer;

function buildErrorResponse(code: number, status: string, errorCode?: string) {
  const details = errorCode && [{ '@type': FCM_ERROR_TYPE, errorCode }];
  return { status: code, body: { error: { code, message: 'Request failed.', status, details } } };
}

beforeEach(() => {
  server = new MockFcmServer();
  return server.start();
});
afterEach(() => server.stop());

describe('FcmSender', () => {
  it('sends only the fixed text and a sound, at high priority on the messages channel', async () => {
    const result = await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(result).toEqual({ status: 'sent' });
    expect(server.sendRequests[0]?.body).toEqual({
      message: {
        token: DEVICE_TOKEN,
        notification: { body: 'New knock' },
        android: { priority: 'HIGH', notification: { channel_id: 'messages', sound: 'default' } },
      },
    });
  });

  it("posts to the service account's project with the access token", async () => {
    await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(server.sendRequests).toMatchObject([
      { projectId: FCM_CREDENTIALS.projectId, authorization: `Bearer ${ACCESS_TOKEN}` },
    ]);
  });

  it('requests an access token for the messaging scope only', async () => {
    await server.createSender().sendNotification(DEVICE_TOKEN);

    const expectedClaims = {
      iss: FCM_CREDENTIALS.clientEmail,
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    };
    expect(server.tokenAssertions.map(decodeJwt)).toMatchObject([{ claims: expectedClaims }]);
  });

  it('reuses the access token', async () => {
    const sender = server.createSender();
    await sender.sendNotification(DEVICE_TOKEN);

    await sender.sendNotification(DEVICE_TOKEN);

    expect(server.tokenAssertions).toHaveLength(1);
  });

  it('reports UNREGISTERED as unregistered', async () => {
    server.sendResponse = buildErrorResponse(404, 'NOT_FOUND', 'UNREGISTERED');

    const result = await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(result).toEqual({ status: 'unregistered' });
  });

  it.each([
    ['NOT_FOUND', buildErrorResponse(404, 'NOT_FOUND')],
    ['SENDER_ID_MISMATCH', buildErrorResponse(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH')],
    ['INVALID_ARGUMENT', buildErrorResponse(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT')],
    ['HTTP 502', { status: 502, body: '<html>Bad gateway</html>' }],
  ])('reports %s as rejected', async (reason, response) => {
    server.sendResponse = response;

    const result = await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(result).toEqual({ status: 'rejected', reason });
  });

  it('reports a revoked service account key as rejected', async () => {
    server.tokenResponse = { status: 400, body: { error: 'invalid_grant' } };

    const result = await server.createSender().sendNotification(DEVICE_TOKEN);

    expect(result).toEqual({ status: 'rejected', reason: 'invalid_grant' });
  });

  it.each(['tokenResponse', 'sendResponse'] as const)(
    'throws when %s does not arrive before the timeout',
    async (responseName) => {
      server[responseName] = null;

      const result = server.createSender({ timeout: 100 }).sendNotification(DEVICE_TOKEN);

      await expect(result).rejects.toHaveProperty('config.signal.reason.name', 'TimeoutError');
    },
  );
});
