import { raw, Router, type Request, type Response } from 'express';

import {
  attachmentParamsSchema,
  CHUNK_MEDIA_TYPE,
  chunkParamsSchema,
  MAX_CHUNK_BYTES,
  MIN_CHUNK_BYTES,
} from '../../contract/attachments.js';
import { readAccessToken } from '../../shared/middleware/accessToken.js';
import { HttpError } from '../../shared/utils/errors.js';
import type { DeviceService } from '../devices/DeviceService.js';
import type { AuthenticatedDevice } from '../devices/repository.js';
import type { AttachmentService } from './AttachmentService.js';

type AuthenticatedResponse = Response<unknown, { device: AuthenticatedDevice }>;

const CHUNK_PATH = '/:attachmentId/chunks/:chunkIndex';

const parseRawBody = raw({ type: CHUNK_MEDIA_TYPE, limit: MAX_CHUNK_BYTES, inflate: false });

function readCiphertext({ body }: Request): Buffer {
  if (Buffer.isBuffer(body) && body.length >= MIN_CHUNK_BYTES) return body;
  throw new HttpError(
    'invalid_payload',
    `The body must be at least ${MIN_CHUNK_BYTES} bytes of ${CHUNK_MEDIA_TYPE}`,
  );
}

export function createAttachmentRouter(
  attachments: AttachmentService,
  devices: DeviceService,
): Router {
  const router = Router();

  // Precedes the body parser, so that no chunk is buffered for an unknown token.
  router.use(async (request, response: AuthenticatedResponse, next) => {
    response.locals.device = await devices.authenticateRequest(readAccessToken(request));
    next();
  });

  router.put(CHUNK_PATH, parseRawBody, async (request, response: AuthenticatedResponse) => {
    const params = chunkParamsSchema.parse(request.params);
    await attachments.storeChunk(response.locals.device, params, readCiphertext(request));
    response.status(204).end();
  });

  router.get(CHUNK_PATH, async (request, response: AuthenticatedResponse) => {
    const params = chunkParamsSchema.parse(request.params);
    const ciphertext = await attachments.readChunk(response.locals.device.deviceId, params);
    response.type(CHUNK_MEDIA_TYPE).send(ciphertext);
  });

  router.get('/:attachmentId', async (request, response: AuthenticatedResponse) => {
    const { attachmentId } = attachmentParamsSchema.parse(request.params);
    const { deviceId } = response.locals.device;
    response.json({ chunkIndexes: await attachments.listChunkIndexes(deviceId, attachmentId) });
  });

  router.delete('/:attachmentId', async (request, response: AuthenticatedResponse) => {
    const { attachmentId } = attachmentParamsSchema.parse(request.params);
    await attachments.cancelUpload(response.locals.device.deviceId, attachmentId);
    response.status(204).end();
  });

  return router;
}
