import express from 'express';
import supertest from 'supertest';

import { AdjustableClock } from '../dev/AdjustableClock.js';
import { createDevRouter } from '../dev/routes.js';
import { createErrorResponder } from '../src/shared/middleware/errorResponder.js';
import { systemClock } from '../src/shared/utils/clock.js';
import { createLogger } from '../src/shared/utils/logger.js';

function buildAppWithClientAddress(clientAddress: string) {
  return express()
    .use((request, _response, next) => {
      Object.defineProperty(request.socket, 'remoteAddress', { value: clientAddress });
      next();
    })
    .use(createDevRouter(new AdjustableClock(systemClock), () => Promise.resolve()))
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
});
