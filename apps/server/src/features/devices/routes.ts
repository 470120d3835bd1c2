import { json, Router } from 'express';

import { deviceParamsSchema, deviceRegistrationSchema } from '../../contract/http.js';
import { readAccessToken } from '../../shared/middleware/accessToken.js';
import type { DeviceService } from './DeviceService.js';

export function createDeviceRouter(devices: DeviceService): Router {
  const router = Router();

  router.put('/:deviceId', json({ limit: '8kb' }), async (request, response) => {
    const token = readAccessToken(request);
    const { deviceId } = deviceParamsSchema.parse(request.params);
    const { pushToken } = deviceRegistrationSchema.parse(request.body);
    await devices.registerDevice(deviceId, token, pushToken, request.ip);
    response.status(204).end();
  });

  router.delete('/:deviceId', async (request, response) => {
    const token = readAccessToken(request);
    const { deviceId } = deviceParamsSchema.parse(request.params);
    await devices.unregisterDevice(deviceId, token);
    response.status(204).end();
  });

  return router;
}
