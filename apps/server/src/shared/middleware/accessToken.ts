import type { Request } from 'express';

import { accessTokenSchema } from '../../contract/http.js';
import { HttpError } from '../utils/errors.js';

export function readAccessToken(request: Request): string {
  const credentials = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1];
  const token = accessTokenSchema.safeParse(credentials);
  if (!token.success) {
    throw new HttpError(
      'unauthorized',
      'Authorization must be "Bearer <64 lower-case hex digits>"',
    );
  }
  return token.data;
}
