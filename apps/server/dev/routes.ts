import cors from 'cors';
import { json, Router, type RequestHandler } from 'express';
import { z } from 'zod';

import { HttpError } from '../src/shared/utils/errors.js';
import type { AdjustableClock } from './AdjustableClock.js';
import type { NotificationLog } from './NotificationLog.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const MAX_DURATION_MS = 10 * 365 * 24 * 60 * 60 * 1000;

const clockAdvanceSchema = z.object({ durationMs: z.int().min(0).max(MAX_DURATION_MS) });
const notificationQuerySchema = z.object({ token: z.string().min(1) });

// The dev server listens on every interface, so that a phone on the same network can reach it.
const requireLoopbackClient: RequestHandler = (request, _response, next) => {
  if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) {
    throw new HttpError('not_found', '/dev routes answer loopback clients only');
  }
  next();
};

export function createDevRouter(
  clock: AdjustableClock,
  notificationLog: NotificationLog,
  runScheduledJobs: () => Promise<void>,
): Router {
  const router = Router();
  router.use(cors({ origin: PREVIEW_ORIGIN_PATTERN, maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  router.use('/dev', requireLoopbackClient, json());

  router.post('/dev/clock/advance', async (request, response) => {
    const { durationMs } = clockAdvanceSchema.parse(request.body);
    clock.advanceBy(durationMs);
    await runScheduledJobs();
    response.json({ serverTime: clock.now().toISOString() });
  });

  router.post('/dev/clock/reset', (_request, response) => {
    clock.resetOffset();
    response.json({ serverTime: clock.now().toISOString() });
  });

  router.get('/dev/push-notifications', (request, response) => {
    const { token } = notificationQuerySchema.parse(request.query);
    response.json({ notifications: notificationLog.listNotifications(token) });
  });

  return router;
}
