import { isNativeError } from 'node:util/types';

import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: string;
  stackFrames?: string[];
  cause?: SerializedError;
}

/**
 * Keeps only an error's type, code and stack frames. Drizzle puts query parameters in `message`,
 * and pg puts row values in `message` and `detail`.
 */
function serializeError(error: unknown): SerializedError {
  if (!isNativeError(error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    stackFrames: error.stack?.match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
