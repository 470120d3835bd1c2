import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { AttachmentService } from './features/attachments/AttachmentService.js';
import { createAttachmentRouter } from './features/attachments/routes.js';
import type { DeviceService } from './features/devices/DeviceService.js';
import { createDeviceRouter } from './features/devices/routes.js';
import { createHealthRouter } from './features/health/routes.js';
import type { Database } from './shared/database/client.js';
import { createErrorResponder } from './shared/middleware/errorResponder.js';
import { HttpError } from './shared/utils/errors.js';

interface HttpAppDependencies {
  database: Database;
  devices: DeviceService;
  attachments: AttachmentService;
  trustedProxyCount: number;
  middleware: RequestHandler[];
  logger: Logger;
}

/** A phone's HTTP cache would keep responses and their requests, and an erase does not clear it. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function buildHttpApp({
  database,
  devices,
  attachments,
  trustedProxyCount,
  middleware,
  logger,
}: HttpAppDependencies): Express {
  const app = express();
  // No response is cacheable, and an ETag would cost one hash per downloaded chunk.
  app.disable('etag');
  // `request.ip` is this many entries from the end of X-Forwarded-For; 0 ignores the header.
  app.set('trust proxy', trustedProxyCount);
  app.use(helmet(), disableCaching, ...middleware);
  app.use('/health', createHealthRouter(database));
  app.use('/v1/devices', createDeviceRouter(devices));
  app.use('/v1/attachments', createAttachmentRouter(attachments, devices));
  app.use((request) => {
    throw new HttpError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorResponder(logger));
  return app;
}
