import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './api.generated';

/** 401 is transient, because the socket connection registers the device again. */
const RETRYABLE_STATUSES = [401, 408, 429];

export type HttpClient = Client<paths>;

class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`relay answered with HTTP status ${status}`);
  }
}

export function createHttpClient(
  relayUrl: string,
  accessToken: string,
  timeoutMs: number,
): HttpClient {
  return createClient<paths>({
    baseUrl: relayUrl,
    headers: { Authorization: `Bearer ${accessToken}` },
    fetch: (request) => sendRequest(request, timeoutMs),
  });
}

/** `binaryBody` bypasses `request`, because a Request would copy the bytes. */
export async function sendRequest(
  request: Request,
  timeoutMs: number,
  binaryBody?: Uint8Array,
): Promise<Response> {
  return fetch(request.url, {
    method: request.method,
    headers: request.headers,
    body: (binaryBody as BodyInit | undefined) ?? ((await request.text()) || undefined),
    // The relay never redirects, and a request that may be redirected keeps a copy of its body.
    redirect: 'error',
    signal: AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]),
  });
}

export function assertSuccess(response: Response): void {
  if (!response.ok) throw new HttpStatusError(response.status);
}

/** Whether the relay refused a request in a way that repeating it cannot change. */
export function isFinalRefusal(error: unknown): boolean {
  return (
    error instanceof HttpStatusError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}
