import express from 'express';
import supertest from 'supertest';

import { AdjustableClock } from '../dev/AdjustableClock.js';
import { NotificationLog } from '../dev/NotificationLog.js';
import { createDevRouter } from '../dev/routes.js';
import { createErrorResponder } from '../src/shared/middleware/errorResponder.js';
import { systemClock } from '../src/shared/utils/clock.js';
import { createLogger } from '../src/shared/utils/logger.js';

function buildAppWithClientAddress(clientAddress: string, notificationLog = new NotificationLog()) {
  return express()
    .use((request, _response, next) => {
      Object.defineProperty(request.socket, 'remoteAddress', { value: clientAddress });
      next();
    })
    .use(
      createDevRouter(new AdjustableClock(systemClock), notificationLog, () => Promise.resolve()),
    )
    .use(createErrorResponder(createLogger('silent')));
}

describe('dev routes', () => {
  it.each([
    ['::1', 200],
    ['192.0.2.7', 404],
  ])('answer a client at %s with %d', async (clientAddress, expectedStatus) => {
    const app = buildAppWithClientAddress(clientAddress);

    const response = await supertest(app).post('/dev/clock/advance').send({ durationMs: 1 });

    expect(response.status).toBe(expectedStatus);
  });

  it('give the preview a cacheable preflight response for a chunk upload', async () => {
    const app = buildAppWithClientAddress('::1');

    const response = await supertest(app).options('/v1/attachments/id/chunks/0').set({
      Origin: 'http://localhost:8082',
      'Access-Control-Request-Method': 'PUT',
      'Access-Control-Request-Headers': 'authorization,content-type',
    });

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8082',
      'access-control-allow-headers': 'authorization,content-type',
      'access-control-max-age': '7200',
    });
  });
});

describe('GET /dev/push-notifications', () => {
  it("lists the token's notifications, oldest first", async () => {
    const notificationLog = new NotificationLog();
    for (const token of ['token-1', 'token-2', 'token-1']) {
      notificationLog.addNotification(token, 'New knock');
    }
    const app = buildAppWithClientAddress('::1', notificationLog);

    const response = await supertest(app).get('/dev/push-notifications?token=token-1');

    expect(response.body).toEqual({
      notifications: [
        { id: 1, body: 'New knock' },
        { id: 3, body: 'New knock' },
      ],
    });
  });

  it('requires the token parameter', async () => {
    const app = buildAppWithClientAddress('::1');

    const response = await supertest(app).get('/dev/push-notifications');

    expect(response).toMatchObject({ status: 400, body: { error: 'invalid_payload' } });
  });
});
