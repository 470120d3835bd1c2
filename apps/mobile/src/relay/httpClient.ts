import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './api.generated';

const HTTP_TIMEOUT_MS = 30_000;

export type HttpClient = Client<paths>;

export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`relay answered with HTTP status ${status}`);
  }

  get isRetryable(): boolean {
    return this.status === 429 || this.status >= 500;
  }
}

export function createHttpClient(relayUrl: string, accessToken: string): HttpClient {
  return createClient<paths>({
    baseUrl: relayUrl,
    headers: { Authorization: `Bearer ${accessToken}` },
    fetch: (request) =>
      fetch(request, {
        signal: AbortSignal.any([request.signal, AbortSignal.timeout(HTTP_TIMEOUT_MS)]),
      }),
  });
}

export function assertSuccess(response: Response): void {
  if (!response.ok) throw new HttpStatusError(response.status);
}
