import { z } from 'zod';

import { idSchema } from './common.js';

export const accessTokenSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const deviceParamsSchema = z.object({ deviceId: idSchema });

const platformTokenSchema = z
  .object({
    platform: z.enum(['ios', 'android']),
    // Printable ASCII covers APNs and FCM tokens, and excludes NUL, which PostgreSQL cannot store.
    value: z
      .string()
      .max(4096)
      .regex(/^[!-~]+$/),
  })
  .meta({ id: 'PushToken' });

export const deviceRegistrationSchema = z
  .object({ pushToken: z.union([platformTokenSchema, z.null()]) })
  .meta({ id: 'DeviceRegistration' });

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const httpErrorSchema = z
  .object({
    error: z.enum([
      'invalid_payload',
      'unauthorized',
      'quota_exceeded',
      'not_found',
      'invalid_room_state',
      'attachment_in_use',
      'payload_too_large',
      'rate_limited',
      'unavailable',
    ]),
    message: z.string(),
  })
  .meta({ id: 'HttpError' });

export type PushToken = z.infer<typeof platformTokenSchema>;
export type HttpErrorCode = z.infer<typeof httpErrorSchema>['error'];
