import type { ZodError } from 'zod';

import type { ErrorCode } from '../../contract/common.js';
import type { HttpErrorCode } from '../../contract/http.js';

/** Rejects a socket event; `code` is sent in the acknowledgement. */
export class EventError extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

/** Rejects an HTTP request; `code` and `message` are sent in the response body. */
export class HttpError extends Error {
  constructor(
    readonly code: HttpErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** `retryAfterSeconds` is sent in the Retry-After header. */
export class HttpRateLimitError extends HttpError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super('rate_limited', message);
  }
}

/** A configuration fault that the operator can fix from `message` alone. */
export class StartupError extends Error {}

/** Unexpected errors, such as a lost database connection, are retryable for the client. */
export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof EventError ? error.code : 'unavailable';
}

export function formatIssues(error: ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
