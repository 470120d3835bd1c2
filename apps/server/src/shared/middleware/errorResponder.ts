import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z, ZodError } from 'zod';

import type { HttpErrorCode } from '../../contract/http.js';
import { formatIssues, HttpError, HttpRateLimitError } from '../utils/errors.js';

const STATUS_BY_CODE: Record<HttpErrorCode, number> = {
  invalid_payload: 400,
  unauthorized: 401,
  quota_exceeded: 403,
  not_found: 404,
  invalid_room_state: 409,
  attachment_in_use: 409,
  payload_too_large: 413,
  rate_limited: 429,
  unavailable: 503,
};

/** Express and its body parser give a 4xx `status` to errors that the request caused. */
const requestErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return new HttpError('invalid_payload', formatIssues(error));

  const requestError = requestErrorSchema.safeParse(error);
  if (!requestError.success) {
    return new HttpError('unavailable', 'The request could not be completed; retry later');
  }
  const { status, message } = requestError.data;
  return new HttpError(status === 413 ? 'payload_too_large' : 'invalid_payload', message);
}

export function createErrorResponder(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message } = toHttpError(error);
    if (code === 'unavailable') logger.error({ err: error }, 'request failed');
    if (error instanceof HttpRateLimitError) {
      response.set('Retry-After', String(error.retryAfterSeconds));
    }
    response.status(STATUS_BY_CODE[code]).json({ error: code, message });
  };
}
